import { memo, type PropsWithChildren, type ReactNode, useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { AppText } from "../../components/ui/AppText.tsx";
import { formatDateTime } from "../../lib/format.ts";
import { AskReply } from "./AskReply.tsx";
import { type AskTurn, isUnfinishedTurn } from "./conversation.ts";

const ENTRANCE_DURATION_MS = 300;
const ENTRANCE_OFFSET = 8;

/** Animates styles only, so that the list measures the row at its final size. */
function ReplyEntrance({
  isAnimated,
  children,
}: PropsWithChildren<{ isAnimated: boolean }>): ReactNode {
  const progress = useSharedValue(isAnimated ? 0 : 1);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * ENTRANCE_OFFSET }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: ENTRANCE_DURATION_MS }));
  }, [progress]);

  return <Animated.View style={style}>{children}</Animated.View>;
}

interface AskMessageRowProps {
  turn: AskTurn;
  isLatest: boolean;
  showsTime: boolean;
}

export const AskMessageRow = memo(function AskMessageRow({
  turn,
  isLatest,
  showsTime,
}: AskMessageRowProps): ReactNode {
  return (
    // The key keeps a recycled row from inheriting another turn's card state.
    <View key={turn.id} className="gap-3 px-4 pt-6">
      {showsTime && (
        <AppText variant="caption" tone="content-secondary" className="text-center">
          {formatDateTime(turn.createdAt)}
        </AppText>
      )}
      <View className="max-w-[85%] self-end rounded-card rounded-br-[2px] bg-accent/12 px-3 py-2">
        <AppText selectable>{turn.text}</AppText>
      </View>
      {!isUnfinishedTurn(turn) && (
        <ReplyEntrance isAnimated={isLatest}>
          <View className="gap-3">
            <AskReply turn={turn} isLatest={isLatest} />
          </View>
        </ReplyEntrance>
      )}
    </View>
  );
});
