import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

const HIDE_DELAY_MS = 4_000;

interface ControlsVisibility {
  isVisible: boolean;
  /** Also restarts the timer. */
  showControls: () => void;
  hideControls: () => void;
}

function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener("screenReaderChanged", setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

/** Hides the controls after 4 seconds without a touch, unless `isHeld` or a screen reader is on. */
export function useControlsVisibility(isHeld: boolean): ControlsVisibility {
  // A new object for each `showControls`, so that the effect runs again.
  const [state, setState] = useState({ isVisible: true });
  const canAutoHide = !useIsScreenReaderEnabled() && !isHeld;

  useEffect(() => {
    if (!state.isVisible || !canAutoHide) return;
    const timer = setTimeout(() => setState({ isVisible: false }), HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [state, canAutoHide]);

  return {
    isVisible: state.isVisible,
    showControls: () => setState({ isVisible: true }),
    hideControls: () => setState({ isVisible: false }),
  };
}
