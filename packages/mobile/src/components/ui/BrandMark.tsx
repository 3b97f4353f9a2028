import type { ReactNode } from "react";
import { Circle, Rect, Svg } from "react-native-svg";
import { useThemeColor } from "../../theme/colors.ts";

const DRIVE_SLOT_OFFSETS = [13, 23.5, 34, 44.5];
const LIGHT_COLOR = "#fdfcf9";

/** Four drive slots and one light on an orange tile, as in the app icon. */
export function BrandMark({ size }: { size: number }): ReactNode {
  const tileColor = useThemeColor("accent");
  const slotColor = useThemeColor("on-accent");

  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={tileColor} />
      {DRIVE_SLOT_OFFSETS.map((x) => (
        <Rect
          key={x}
          transform={`translate(${x} 14)`}
          width={6.5}
          height={27}
          rx={2}
          fill={slotColor}
        />
      ))}
      <Circle cx={47.75} cy={48.5} r={3.25} fill={LIGHT_COLOR} />
    </Svg>
  );
}
