import { Circle, HStack, Rectangle, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  opacity,
  type ViewModifier,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { ReactElement } from "react";
import type {
  WidgetAge,
  WidgetColor,
  WidgetContent,
  WidgetReading,
  WidgetSize,
} from "../../widgets.ts";
import type { WIDGET_PALETTES } from "./palettes.ts";

export interface IosWidgetPayload {
  contents: (WidgetContent & { slot: string })[];
  palettes: typeof WIDGET_PALETTES;
  ageSuffix: string;
}

export interface IosWidgetProps {
  version?: 1;
  /** An `IosWidgetPayload` as JSON, because UserDefaults raises an exception for a null value. */
  payload?: string;
}

/**
 * Babel replaces this function with its source text, which the widget extension evaluates. It can
 * use only its parameters and the exports of @expo/ui, under their original names.
 */
export function IosWidgetLayout(
  props: IosWidgetProps,
  environment: WidgetEnvironment<{ slot: string }>,
): ReactElement {
  "widget";
  const payload = props.payload ? (JSON.parse(props.payload) as IosWidgetPayload) : null;
  const size: WidgetSize = environment.widgetFamily === "systemSmall" ? "small" : "large";
  const content = payload?.contents.find(
    (candidate) => candidate.slot === environment.configuration.slot && candidate.size === size,
  );
  // WidgetKit's placeholder has no props.
  if (!payload || !content) {
    return <Spacer modifiers={[containerBackground("#00000000", "widget")]} />;
  }

  const palette = payload.palettes[environment.colorScheme === "dark" ? "dark" : "light"];
  const segmentCount = size === "small" ? 21 : 50;
  // A tinted home screen replaces every color and keeps only the opacity.
  const unlitOpacity = environment.widgetRenderingMode === "fullColor" ? 1 : 0.25;

  function styleText(color: WidgetColor, options: Parameters<typeof font>[0]): ViewModifier[] {
    return [font(options), foregroundStyle(palette[color]), lineLimit(1), minimumScaleFactor(0.8)];
  }

  const noteStyle = styleText("content-secondary", { size: 11 });
  const priorityNoteStyle = noteStyle.concat(layoutPriority(1));
  const promptStyle = styleText("accent-content", { size: 11 }).concat(layoutPriority(1));
  const prompt = content.prompt && <Text modifiers={promptStyle}>{content.prompt}</Text>;
  const isPromptInline = size === "large" && content.age !== null;

  function renderMeter(fraction: number, color: WidgetColor): ReactElement {
    const litStyle = [foregroundStyle(palette[color])];
    const unlitStyle = [foregroundStyle(palette.inset), opacity(unlitOpacity)];
    return (
      <HStack spacing={2} modifiers={[frame({ minHeight: 8, maxHeight: 16 })]}>
        {Array.from({ length: segmentCount }, (_, index) => (
          <Rectangle
            key={index}
            modifiers={index < fraction * segmentCount ? litStyle : unlitStyle}
          />
        ))}
      </HStack>
    );
  }

  function renderReading(reading: WidgetReading): ReactElement {
    const valueStyle = styleText("content", { size: 20, weight: "medium", design: "monospaced" });
    const detailStyle = styleText("content-secondary", { size: 12, design: "monospaced" });
    return (
      <VStack key={reading.caption} spacing={2}>
        <HStack alignment="firstTextBaseline" spacing={4}>
          <Text modifiers={valueStyle}>{reading.value}</Text>
          <Text modifiers={styleText("content-secondary", { size: 12 })}>{reading.caption}</Text>
          <Spacer minLength={0} />
          <Text modifiers={detailStyle}>{reading.detail}</Text>
        </HStack>
        {reading.meter && renderMeter(reading.meter.fraction, reading.meter.color)}
      </VStack>
    );
  }

  // The system keeps a relative date current. It takes all free width, so it is aligned to the end.
  function renderAge(age: WidgetAge, suffix: string): ReactElement {
    const dateStyle = noteStyle.concat(multilineTextAlignment("trailing"));
    return (
      <HStack spacing={4}>
        <Text modifiers={priorityNoteStyle}>{age.timestamp}</Text>
        <HStack spacing={0}>
          <Spacer minLength={0} />
          <Text date={new Date(age.readAtMs)} dateStyle="relative" modifiers={dateStyle} />
          <Text modifiers={priorityNoteStyle}>{suffix}</Text>
        </HStack>
        {isPromptInline && prompt}
      </HStack>
    );
  }

  return (
    <VStack
      alignment="leading"
      spacing={2}
      modifiers={[containerBackground(palette.surface, "widget"), widgetURL(content.url)]}
    >
      <HStack spacing={4}>
        {content.lightColor && (
          <Circle
            modifiers={[
              foregroundStyle(palette[content.lightColor]),
              frame({ width: 8, height: 8 }),
            ]}
          />
        )}
        <Text modifiers={styleText("content", { size: 13, weight: "semibold" })}>
          {content.title}
        </Text>
        <Spacer minLength={0} />
        <Text modifiers={priorityNoteStyle}>{content.status}</Text>
      </HStack>
      <Spacer minLength={0} />
      {content.readings.map(renderReading)}
      <Spacer minLength={0} />
      {content.age && renderAge(content.age, payload.ageSuffix)}
      {!isPromptInline && prompt}
    </VStack>
  );
}
