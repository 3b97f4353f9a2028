import { noop } from "es-toolkit";
import { lockAsync, OrientationLock } from "expo-screen-orientation";
import { useEffect } from "react";
import { useWindowDimensions } from "react-native";

/** The system refuses in split-screen mode, where the window keeps its shape. */
function requestOrientation(lock: OrientationLock): void {
  lockAsync(lock).catch(noop);
}

export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height;
}

/** Rotates the screen even while the system's rotation lock is on. */
export function setLandscape(isLandscape: boolean): void {
  requestOrientation(isLandscape ? OrientationLock.LANDSCAPE : OrientationLock.PORTRAIT_UP);
}

/** Lets the screen follow the phone while mounted. The rest of the app is portrait only. */
export function useFreeRotation(): void {
  useEffect(() => {
    requestOrientation(OrientationLock.DEFAULT);
    return () => setLandscape(false);
  }, []);
}
