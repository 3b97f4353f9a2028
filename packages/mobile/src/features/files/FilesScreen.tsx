import type { ReactNode } from "react";
import { View } from "react-native";
import { useNasSession } from "../../hooks/useNasSession.ts";
import { FileBrowser } from "./browser/FileBrowser.tsx";
import { useFilesState } from "./filesStore.ts";
import { OperationSheets } from "./operations/OperationSheets.tsx";

export function FilesScreen(): ReactNode {
  const { location } = useFilesState(useNasSession());

  return (
    <View className="flex-1 bg-canvas">
      <FileBrowser key={location.resultSet?.id ?? location.path} location={location} />
      <OperationSheets />
    </View>
  );
}
