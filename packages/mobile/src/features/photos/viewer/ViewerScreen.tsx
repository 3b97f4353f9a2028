import { PortalProvider } from "@gorhom/portal";
import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ScopedTheme } from "uniwind";
import { useFreeRotation } from "../../../hooks/useFreeRotation.ts";
import { BackRedirect } from "./BackRedirect.tsx";
import { DirectoryViewer, FileViewer } from "./FileViewer.tsx";
import { TimelineViewer } from "./TimelineViewer.tsx";
import { useViewerContent } from "./viewerContent.ts";

const SCREEN_OPTIONS = {
  animation: "fade",
  animationDuration: 200,
  // The system's back swipe would take the pager's swipe to the previous photo.
  gestureEnabled: false,
} as const;

function ViewerBody(): ReactNode {
  const content = useViewerContent();
  if (!content) return <BackRedirect />;
  if ("source" in content) return <TimelineViewer {...content} />;
  if ("directoryQuery" in content) return <DirectoryViewer {...content} />;
  return <FileViewer {...content} />;
}

export function ViewerScreen(): ReactNode {
  useFreeRotation();

  return (
    <ScopedTheme theme="dark">
      <Stack.Screen options={SCREEN_OPTIONS} />
      <View className="flex-1 bg-black">
        {/* Renders the viewer's sheets inside the dark theme. */}
        <PortalProvider>
          <ViewerBody />
        </PortalProvider>
      </View>
    </ScopedTheme>
  );
}
