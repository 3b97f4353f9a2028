import Constants from "expo-constants";
import { lazy, type ReactNode, Suspense } from "react";
import { Platform, View } from "react-native";

const BUTTON_STYLE = { width: 1, height: 1 };

// The library reads its native modules on import, and only a `GOOGLE_CAST=1` build has them.
const CastButton = lazy(async () => ({
  default: (await import("react-native-google-cast")).CastButton,
}));

export function isGoogleCastEnabled(): boolean {
  return Constants.expoConfig?.extra?.isGoogleCastEnabled === true;
}

/** On Android, the Cast SDK searches for devices only while one of its buttons is mounted. */
export function GoogleCastDiscovery(): ReactNode {
  if (Platform.OS !== "android" || !isGoogleCastEnabled()) return null;
  return (
    <View aria-hidden className="pointer-events-none absolute opacity-0">
      <Suspense>
        <CastButton style={BUTTON_STYLE} />
      </Suspense>
    </View>
  );
}
