import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import { Line, Svg } from "react-native-svg";
import { type ColorToken, useThemeColor } from "../../theme/colors.ts";

const SEGMENT_WIDTH = 4;
const SEGMENT_GAP = 2;
const SEGMENT_PITCH = SEGMENT_WIDTH + SEGMENT_GAP;
const HEIGHTS = { card: 16, row: 6 };
const ANIMATION_DURATION_MS = 250;

const AnimatedLine = Animated.createAnimatedComponent(Line);

interface SegmentMeterProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  size?: keyof typeof HEIGHTS;
  color?: ColorToken;
}

export function SegmentMeter({
  fraction,
  label,
  size = "row",
  color = "accent-graphic",
}: SegmentMeterProps): ReactNode {
  const [width, setWidth] = useState(0);
  const litColor = useThemeColor(color);
  const unlitColor = useThemeColor("inset");
  const height = HEIGHTS[size];
  const segmentCount = Math.floor((width + SEGMENT_GAP) / SEGMENT_PITCH);
  const litWidth = Math.ceil(fraction * segmentCount) * SEGMENT_PITCH;

  const animatedWidth = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({ x2: animatedWidth.get() }));
  useEffect(() => {
    animatedWidth.set(withTiming(litWidth, { duration: ANIMATION_DURATION_MS }));
  }, [animatedWidth, litWidth]);

  const lineProps = {
    x1: 0,
    y1: height / 2,
    y2: height / 2,
    strokeWidth: height,
    strokeDasharray: [SEGMENT_WIDTH, SEGMENT_GAP],
  };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={height}>
        <Line {...lineProps} x2={segmentCount * SEGMENT_PITCH} stroke={unlitColor} />
        <AnimatedLine {...lineProps} animatedProps={animatedProps} stroke={litColor} />
      </Svg>
    </View>
  );
}
