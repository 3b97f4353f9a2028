import type { ReactNode } from "react";
import { View } from "react-native";
import { tv } from "tailwind-variants";
import { AppText } from "../../../components/ui/AppText.tsx";

const MAX_LINE_COUNT = 5;

// In portrait the frame is the 16:9 picture, so that the text stays near it.
const getOverlayClasses = tv({
  slots: {
    frame:
      "w-full items-center justify-end px-4 portrait:aspect-video portrait:pb-2 landscape:h-full landscape:px-16 landscape:pb-6",
    text: "rounded-tag bg-black/70 px-2 text-center text-white portrait:leading-[22px] landscape:text-[20px] landscape:leading-[30px]",
  },
  variants: { isAboveControls: { true: { frame: "landscape:pb-28" } } },
});

export function SubtitleOverlay({
  text,
  isAboveControls,
}: {
  text: string;
  isAboveControls: boolean;
}): ReactNode {
  if (text === "") return null;
  const classes = getOverlayClasses({ isAboveControls });
  return (
    <View className="pointer-events-none absolute inset-0 justify-center">
      <View className={classes.frame()}>
        <AppText numberOfLines={MAX_LINE_COUNT} className={classes.text()}>
          {text}
        </AppText>
      </View>
    </View>
  );
}
