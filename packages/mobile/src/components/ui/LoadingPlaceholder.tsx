import { range } from "es-toolkit";
import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

const PULSE_DURATION_MS = 1_000;
const MIN_OPACITY = 0.3;
const DEFAULT_ROW_COUNT = 6;

function ListRowShapes(): ReactNode {
  return range(DEFAULT_ROW_COUNT).map((index) => (
    <View key={index} className="h-15 flex-row items-center gap-3 px-4">
      <View className="size-10 rounded-control bg-inset" />
      <View className="flex-1 gap-2">
        <View className="h-3.5 w-3/5 rounded-tag bg-inset" />
        <View className="h-3 w-2/5 rounded-tag bg-inset" />
      </View>
    </View>
  ));
}

/** Pulses its children: `bg-inset` shapes in the final layout. The default is list rows. */
export function LoadingPlaceholder({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible aria-busy aria-label={t("common.loading")} style={pulseStyle}>
      {children ?? <ListRowShapes />}
    </Animated.View>
  );
}
