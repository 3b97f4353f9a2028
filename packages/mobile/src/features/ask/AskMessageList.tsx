import { FlashList, type FlashListRef } from "@shopify/flash-list";
import dayjs from "dayjs";
import { type ReactNode, useRef } from "react";
import { View } from "react-native";
import { AskMessageRow } from "./AskMessageRow.tsx";
import { type AskTurn, isUnfinishedTurn } from "./conversation.ts";
import { PendingReply } from "./PendingReply.tsx";

const TIME_LABEL_GAP_MINUTES = 30;
/** Near the end, the list follows a growing reply and the opening keyboard. */
const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

function startsAfterPause(turn: AskTurn, previousTurn: AskTurn | undefined): boolean {
  if (!previousTurn) return true;
  return dayjs(turn.createdAt).diff(previousTurn.createdAt, "minute") >= TIME_LABEL_GAP_MINUTES;
}

export function AskMessageList({ turns }: { turns: AskTurn[] }): ReactNode {
  const listRef = useRef<FlashListRef<AskTurn>>(null);
  const latestTurn = turns.at(-1);
  const unfinishedTurn = turns.find(isUnfinishedTurn);

  function scrollToPendingReply(): void {
    if (unfinishedTurn) listRef.current?.scrollToEnd({ animated: true });
  }

  return (
    <FlashList
      ref={listRef}
      data={turns}
      keyExtractor={(turn) => turn.id}
      renderItem={({ item, index }) => (
        <AskMessageRow
          turn={item}
          isLatest={item === latestTurn}
          showsTime={startsAfterPause(item, turns[index - 1])}
        />
      )}
      // Unlike a row, the footer stays mounted, so its polling continues at any scroll position.
      ListFooterComponent={
        <View className="px-4 pt-3 pb-2" onLayout={scrollToPendingReply}>
          {unfinishedTurn && <PendingReply turn={unfinishedTurn} />}
        </View>
      }
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
