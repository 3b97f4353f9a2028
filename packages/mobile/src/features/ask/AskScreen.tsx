import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, View } from "react-native";
import HistoryLine from "react-native-remix-icon/src/icons/HistoryLine";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StackScreen } from "../../components/layout/StackScreen.tsx";
import { IconAction } from "../../components/ui/IconAction.tsx";
import { useNasSession } from "../../hooks/useNasSession.ts";
import { useRecord } from "../../stores/storedRecord.ts";
import { CompanionGate } from "../companion/index.ts";
import { AskIntroduction } from "./AskIntroduction.tsx";
import { AskMessageList } from "./AskMessageList.tsx";
import { getConversationRecord, isUnfinishedTurn } from "./conversation.ts";
import { NewConversationButton } from "./NewConversationButton.tsx";
import { PromptComposer } from "./PromptComposer.tsx";

export function AskScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const turns = useRecord(getConversationRecord(useNasSession()));
  const unfinishedTurn = turns.find(isUnfinishedTurn);

  return (
    <StackScreen
      title={t("navigation.more.ask")}
      actions={
        <>
          {turns.length > 0 && (
            <NewConversationButton disabled={unfinishedTurn?.status.state === "pending"} />
          )}
          <IconAction
            icon={HistoryLine}
            label={t("navigation.more.plans")}
            onPress={() => router.navigate("/plans")}
          />
        </>
      }
    >
      <CompanionGate>
        {/* The keyboard covers the bottom inset, which the offset takes back. */}
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          className="flex-1"
        >
          {turns.length > 0 ? <AskMessageList turns={turns} /> : <AskIntroduction />}
          <View style={{ paddingBottom: insets.bottom }}>
            <PromptComposer unfinishedTurn={unfinishedTurn} />
          </View>
        </KeyboardAvoidingView>
      </CompanionGate>
    </StackScreen>
  );
}
