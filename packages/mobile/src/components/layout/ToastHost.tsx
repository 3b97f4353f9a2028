import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { hideToast, useToastStore } from "../../stores/toast.ts";
import { MessageStrip } from "../ui/MessageStrip.tsx";

const SUCCESS_DURATION_MS = 2_500;
const PROBLEM_DURATION_MS = 6_000;
const HEADER_CLEARANCE = 60;

export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      hideToast,
      toast.tone === "success" ? SUCCESS_DURATION_MS : PROBLEM_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      className="pointer-events-none absolute inset-x-4"
      style={{ top: insets.top + HEADER_CLEARANCE }}
    >
      {toast && (
        <Animated.View entering={FadeIn} exiting={FadeOut}>
          <View className="rounded-control border border-divider bg-surface shadow-lg">
            <MessageStrip tone={toast.tone} message={toast.message} />
          </View>
        </Animated.View>
      )}
    </View>
  );
}
