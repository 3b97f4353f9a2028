import type { PropsWithChildren, ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScrollContent } from "./ScrollContent.tsx";

interface OnboardingScreenProps extends PropsWithChildren {
  /** Controls at the two ends of the top row. */
  toolbar?: ReactNode;
  /** Buttons at the bottom. They scroll with the form while the keyboard is open. */
  footer?: ReactNode;
}

/** The layout of the screens that need no session. */
export function OnboardingScreen({ toolbar, footer, children }: OnboardingScreenProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-canvas">
      <View
        className="min-h-13 flex-row items-center justify-between px-3"
        style={{ marginTop: insets.top }}
      >
        {toolbar}
      </View>
      <ScrollContent className="gap-4 px-6 pt-2">
        {children}
        <View className="mt-auto gap-3 pt-2">{footer}</View>
      </ScrollContent>
    </KeyboardAvoidingView>
  );
}
