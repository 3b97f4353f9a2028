import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { ConnectionBanner } from "./ConnectionBanner.tsx";
import { TitleBar, type TitleBarProps } from "./TitleBar.tsx";

/** A pushed screen of a signed-in user. The children fill the space below the banners. */
export function StackScreen({
  children,
  ...titleBarProps
}: PropsWithChildren<TitleBarProps>): ReactNode {
  return (
    <View className="flex-1 bg-canvas">
      <TitleBar {...titleBarProps} />
      <ConnectionBanner />
      {children}
    </View>
  );
}
