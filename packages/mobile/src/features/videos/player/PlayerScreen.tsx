import { PortalProvider } from "@gorhom/portal";
import { Redirect, Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ScopedTheme } from "uniwind";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { useActiveCast } from "../../casting/index.ts";
import { usePlayerVideo } from "../playerVideo.ts";
import { CastPlayer } from "./CastPlayer.tsx";
import { LocalPlayer } from "./LocalPlayer.tsx";
import { useFreeRotation, useIsLandscape } from "../../../hooks/useFreeRotation.ts";

export function PlayerScreen(): ReactNode {
  const session = useNasSession();
  const video = usePlayerVideo(session);
  const cast = useActiveCast(session);
  const isLandscape = useIsLandscape();
  useFreeRotation();
  if (!video) return <Redirect href="/media" />;

  // The portal of its own keeps sheets inside the dark theme.
  return (
    <ScopedTheme theme="dark">
      {/* The back gesture would compete with seeking by swipe. */}
      <Stack.Screen
        options={{
          gestureEnabled: false,
          autoHideHomeIndicator: true,
          navigationBarHidden: isLandscape,
        }}
      />
      <StatusBar style="light" hidden={isLandscape} />
      <View className="flex-1 bg-black">
        <PortalProvider>
          {cast ? <CastPlayer cast={cast} /> : <LocalPlayer video={video} />}
        </PortalProvider>
      </View>
    </ScopedTheme>
  );
}
