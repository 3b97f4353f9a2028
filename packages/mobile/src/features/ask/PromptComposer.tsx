import { askRequestSchema, MAX_ASK_TEXT_LENGTH } from "@homebay/shared/companion";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, TextInput, View } from "react-native";
import ArrowUpLine from "react-native-remix-icon/src/icons/ArrowUpLine";
import StopFill from "react-native-remix-icon/src/icons/StopFill";
import { tv } from "tailwind-variants";
import { AppText } from "../../components/ui/AppText.tsx";
import { type IconComponent, ThemedIcon } from "../../components/ui/ThemedIcon.tsx";
import { type ControlProps, TouchTarget } from "../../components/ui/TouchTarget.tsx";
import { useNasSession } from "../../hooks/useNasSession.ts";
import { useThemeColor } from "../../theme/colors.ts";
import { CompanionStatusButton } from "../companion/index.ts";
import { type AskTurn, setTurnStatus } from "./conversation.ts";
import { usePromptDraft } from "./usePromptDraft.ts";
import { usePromptSender } from "./usePromptSender.ts";

const DOUBLE_TAP_INTERVAL_MS = 400;

const getBoxClasses = tv({
  base: "rounded-card border border-field-border bg-surface",
  variants: { isFocused: { true: "border-accent-graphic" }, isInvalid: { true: "border-danger" } },
});

interface ComposerButtonProps extends ControlProps {
  icon: IconComponent;
  label: string;
}

function ComposerButton({ icon, label, ...controlProps }: ComposerButtonProps): ReactNode {
  return (
    <TouchTarget
      aria-label={label}
      className="size-11 items-center justify-center"
      {...controlProps}
    >
      <View className="size-9 items-center justify-center rounded-control bg-accent">
        <ThemedIcon icon={icon} color="on-accent" />
      </View>
    </TouchTarget>
  );
}

/** It appears in place of Send, so it ignores the second tap of a double tap. */
function StopButton({ turn }: { turn: AskTurn }): ReactNode {
  const { t } = useTranslation();
  const session = useNasSession();
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <ComposerButton
      icon={StopFill}
      label={t("ask.composer.stop")}
      disabled={!isEnabled || turn.status.state === "cancelling"}
      onPress={() => setTurnStatus(session, turn.id, { state: "cancelling" })}
    />
  );
}

export function PromptComposer({
  unfinishedTurn,
}: {
  unfinishedTurn: AskTurn | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const [draft, setDraft] = usePromptDraft();
  const [isFocused, setIsFocused] = useState(false);
  const { canSend, sendPrompt } = usePromptSender();
  const placeholderColor = useThemeColor("content-secondary");
  const prompt = askRequestSchema.shape.text.safeParse(draft);
  const excess = draft.trim().length - MAX_ASK_TEXT_LENGTH;

  function submitDraft(): void {
    if (!prompt.success) return;
    sendPrompt(prompt.data);
    setDraft("");
    Keyboard.dismiss();
  }

  return (
    <View className="gap-2 px-4 py-2">
      <View className={getBoxClasses({ isFocused, isInvalid: excess > 0 })}>
        <TextInput
          multiline
          aria-label={t("ask.composer.label")}
          className="max-h-35 min-h-13 px-3 pt-3 pb-1 align-top font-sans text-[16px] text-content"
          placeholder={t("ask.composer.placeholder")}
          placeholderTextColor={placeholderColor}
          value={draft}
          onChangeText={setDraft}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        <View className="flex-row items-center justify-between gap-2 pr-1 pb-1 pl-3">
          <CompanionStatusButton />
          {unfinishedTurn ? (
            <StopButton turn={unfinishedTurn} />
          ) : (
            <ComposerButton
              icon={ArrowUpLine}
              label={t("ask.composer.send")}
              disabled={!canSend || !prompt.success}
              onPress={submitDraft}
            />
          )}
        </View>
      </View>
      {excess > 0 ? (
        <AppText role="alert" variant="caption" tone="danger" className="text-center">
          {t("ask.composer.tooLong", { limit: MAX_ASK_TEXT_LENGTH, excess })}
        </AppText>
      ) : (
        <AppText variant="caption" tone="content-secondary" className="text-center">
          {t("ask.composer.disclosure")}
        </AppText>
      )}
    </View>
  );
}
