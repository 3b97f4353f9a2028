import { type PropsWithChildren, type ReactNode, useRef } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { AppText } from "../../components/ui/AppText.tsx";
import { ThemedIcon } from "../../components/ui/ThemedIcon.tsx";
import { playHaptic } from "../../lib/haptics.ts";
import type { TaskToggle } from "./useTaskToggle.ts";

const SWIPE_THRESHOLD = 64;

function SwipeHint({ toggle }: { toggle: TaskToggle }): ReactNode {
  return (
    <View aria-hidden className="w-24 items-center justify-center gap-0.5 bg-accent">
      <ThemedIcon icon={toggle.icon} color="on-accent" />
      <AppText variant="caption" tone="on-accent" className="font-medium">
        {toggle.label}
      </AppText>
    </View>
  );
}

/** Runs `toggle` on a swipe to the left, then closes, so a recycled row is never left open. */
export function SwipeToggle({
  toggle,
  children,
}: PropsWithChildren<{ toggle: TaskToggle | null }>): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleSwipe(): void {
    swipeableRef.current?.close();
    playHaptic("light");
    toggle?.onPress();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={toggle !== null && !toggle.disabled}
      rightThreshold={SWIPE_THRESHOLD}
      overshootRight={false}
      renderRightActions={() => toggle && <SwipeHint toggle={toggle} />}
      onSwipeableWillOpen={handleSwipe}
    >
      {children}
    </Swipeable>
  );
}
