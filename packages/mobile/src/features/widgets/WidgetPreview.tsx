import { type ComponentProps, type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { tv } from "tailwind-variants";
import { AppText } from "../../components/ui/AppText.tsx";
import { SegmentMeter } from "../../components/ui/SegmentMeter.tsx";
import type { WidgetColor, WidgetContent, WidgetReading } from "../../services/widgets.ts";
import { useThemeColor } from "../../theme/colors.ts";
import type { WidgetConfig } from "./widgetConfigs.ts";
import { createWidgetContent } from "./widgetContent.ts";
import { readWidgetSource } from "./widgetSource.ts";

const UPDATE_INTERVAL_MS = 1_000;
const NOTE_CLASSES = "text-[11px] leading-[15px]";
const CAPTION_CLASSES = "text-[12px] leading-[18px]";

const getCardClasses = tv({
  base: "h-41 justify-between rounded-2xl border border-divider bg-surface p-3",
  variants: { size: { small: "w-41", large: "w-full max-w-90" } },
});

function readPreviewContent(config: WidgetConfig, nowMs: number): WidgetContent {
  const source = readWidgetSource(config.serverId);
  return createWidgetContent({ ...config, widgetId: "preview" }, source, nowMs);
}

/** Reads the stored state again on each tick, which also advances the age. */
function usePreviewContent(config: WidgetConfig): WidgetContent {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return readPreviewContent(config, nowMs);
}

/** As on the home screen, the text has one line and a fixed size. */
function Label(props: ComponentProps<typeof AppText>): ReactNode {
  return (
    <AppText
      variant="caption"
      tone="content-secondary"
      numberOfLines={1}
      allowFontScaling={false}
      className={NOTE_CLASSES}
      {...props}
    />
  );
}

function StatusLight({ color }: { color: WidgetColor }): ReactNode {
  const backgroundColor = useThemeColor(color);
  return <View className="size-2 rounded-full" style={{ backgroundColor }} />;
}

function Reading({ value, caption, detail, meter }: WidgetReading): ReactNode {
  return (
    <View className="gap-0.5">
      <View className="flex-row items-baseline gap-1">
        <Label variant="reading" tone="content" className="text-[20px] leading-[26px]">
          {value}
        </Label>
        <Label className={`flex-1 ${CAPTION_CLASSES}`}>{caption}</Label>
        <Label variant="data" className={CAPTION_CLASSES}>
          {detail}
        </Label>
      </View>
      {meter && <SegmentMeter size="card" label={`${value} ${caption}`} {...meter} />}
    </View>
  );
}

function Footer({ size, age, prompt }: WidgetContent): ReactNode {
  const promptLabel = prompt !== null && <Label tone="accent-content">{prompt}</Label>;
  const isPromptInline = size === "large" && age !== null;

  return (
    <View>
      {age && (
        <View className="flex-row gap-1">
          <Label className={`flex-1 ${NOTE_CLASSES}`}>{age.timestamp}</Label>
          <Label>{age.label}</Label>
          {isPromptInline && promptLabel}
        </View>
      )}
      {!isPromptInline && promptLabel}
    </View>
  );
}

/** The widget's real content, drawn with the app's components. */
export function WidgetPreview({ config }: { config: WidgetConfig }): ReactNode {
  const { t } = useTranslation();
  const content = usePreviewContent(config);
  const { size, lightColor, title, status, readings } = content;

  return (
    <View role="group" aria-label={t("widgets.setup.preview")} className={getCardClasses({ size })}>
      <View className="flex-row items-center gap-1.5">
        {lightColor && <StatusLight color={lightColor} />}
        <Label tone="content" className="flex-1 font-semibold">
          {title}
        </Label>
        <Label>{status}</Label>
      </View>
      <View className="gap-1">
        {readings.map((reading) => (
          <Reading key={reading.caption} {...reading} />
        ))}
      </View>
      <Footer {...content} />
    </View>
  );
}
