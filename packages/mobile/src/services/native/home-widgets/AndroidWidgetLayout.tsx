// The library calls these components as plain functions: they use no hook and never return null.
"use no memo";

import { compact, range } from "es-toolkit";
import type { ReactElement } from "react";
import { FlexWidget, TextWidget, type TextWidgetStyle } from "react-native-android-widget";
import type { WidgetContent, WidgetReading } from "../../widgets.ts";
import type { WidgetPalette } from "./palettes.ts";

const PADDING = 12;
const SEGMENT_PITCH = 6;
const MONO_FONT = "IBMPlexMono-Medium";
const ROW_STYLE = { width: "match_parent", flexDirection: "row" } as const;

interface SectionProps {
  content: WidgetContent;
  palette: WidgetPalette;
}

interface ReadingProps {
  reading: WidgetReading;
  palette: WidgetPalette;
  segmentCount: number;
}

/** A widget cannot grow, so scaled text would push the age out of view. */
function Label({ text, ...style }: TextWidgetStyle & { text: string }): ReactElement {
  return (
    <TextWidget text={text} maxLines={1} truncate="END" allowFontScaling={false} style={style} />
  );
}

function Header({ content: { lightColor, title, status }, palette }: SectionProps): ReactElement {
  return (
    <FlexWidget style={{ ...ROW_STYLE, alignItems: "center", flexGap: 6 }}>
      {lightColor && (
        <FlexWidget
          style={{ width: 8, height: 8, borderRadius: 4, backgroundColor: palette[lightColor] }}
        />
      )}
      <FlexWidget style={{ flex: 1 }}>
        <Label text={title} color={palette.content} fontSize={13} fontWeight="600" />
      </FlexWidget>
      <Label text={status} color={palette["content-secondary"]} fontSize={11} />
    </FlexWidget>
  );
}

function Reading({ reading, palette, segmentCount }: ReadingProps): ReactElement {
  const { value, caption, detail, meter } = reading;
  const secondaryColor = palette["content-secondary"];

  return (
    <FlexWidget style={{ width: "match_parent", flexGap: 2 }}>
      <FlexWidget style={{ ...ROW_STYLE, alignItems: "flex-end" }}>
        <Label text={value} color={palette.content} fontSize={20} fontFamily={MONO_FONT} />
        <Label text={caption} color={secondaryColor} fontSize={12} marginLeft={4} />
        <FlexWidget style={{ flex: 1 }} />
        <Label text={detail} color={secondaryColor} fontSize={12} fontFamily={MONO_FONT} />
      </FlexWidget>
      {meter && (
        <FlexWidget style={{ ...ROW_STYLE, flexGap: 2 }}>
          {range(segmentCount).map((index) => {
            const isLit = index < meter.fraction * segmentCount;
            const backgroundColor = palette[isLit ? meter.color : "inset"];
            return <FlexWidget key={index} style={{ flex: 1, height: 16, backgroundColor }} />;
          })}
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

function Footer({ content: { size, age, prompt }, palette }: SectionProps): ReactElement {
  const color = palette["content-secondary"];
  const promptLabel = prompt && (
    <Label text={prompt} color={palette["accent-content"]} fontSize={11} />
  );
  const isPromptInline = size === "large" && age !== null;

  return (
    <FlexWidget style={{ width: "match_parent" }}>
      {age && (
        <FlexWidget style={{ ...ROW_STYLE, flexGap: 4 }}>
          <FlexWidget style={{ flex: 1 }}>
            <Label text={age.timestamp} color={color} fontSize={11} />
          </FlexWidget>
          <Label text={age.label} color={color} fontSize={11} />
          {isPromptInline && promptLabel}
        </FlexWidget>
      )}
      {!isPromptInline && promptLabel}
    </FlexWidget>
  );
}

/** The widget is a bitmap, so a screen reader gets only this text. */
function describeContent({ title, status, readings, age, prompt }: WidgetContent): string {
  const readingTexts = readings.map(({ value, caption }) => `${value} ${caption}`);
  return compact([title, status, ...readingTexts, age?.timestamp, prompt]).join("，");
}

export function AndroidWidgetLayout({
  content,
  palette,
  widthDp,
}: SectionProps & { widthDp: number }): ReactElement {
  const segmentCount = Math.floor((widthDp - 2 * PADDING) / SEGMENT_PITCH);

  return (
    <FlexWidget
      accessibilityLabel={describeContent(content)}
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      style={{
        width: "match_parent",
        height: "match_parent",
        padding: PADDING,
        borderRadius: 16,
        borderWidth: 1,
        borderColor: palette.divider,
        backgroundColor: palette.surface,
      }}
    >
      <Header content={content} palette={palette} />
      <FlexWidget style={{ width: "match_parent", flex: 1, justifyContent: "center", flexGap: 6 }}>
        {content.readings.map((reading) => (
          <Reading
            key={reading.caption}
            reading={reading}
            palette={palette}
            segmentCount={segmentCount}
          />
        ))}
      </FlexWidget>
      <Footer content={content} palette={palette} />
    </FlexWidget>
  );
}
