import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { tv } from "tailwind-variants";

const getBarClasses = tv({ base: "flex-row gap-3 px-4 py-3" });

/** A ruled row of actions at the bottom edge, clear of the home indicator. */
export function BottomBar({
  className,
  children,
}: PropsWithChildren<{ className?: string }>): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View className="border-t border-divider bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View className={getBarClasses({ className })}>{children}</View>
    </View>
  );
}
