import { useKeepAwake } from "expo-keep-awake";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionButton } from "../../components/ui/ActionButton.tsx";
import { AppText } from "../../components/ui/AppText.tsx";
import { ModalSheet } from "../../components/ui/ModalSheet.tsx";
import { SegmentMeter } from "../../components/ui/SegmentMeter.tsx";
import { Spinner } from "../../components/ui/Spinner.tsx";
import { getFraction } from "../../lib/format.ts";
import { cancelExport, discardExports, useExportStore } from "./fileExport.ts";
import { formatProgress } from "./formatProgress.ts";
import type { RemoteFile } from "./queue/remoteFile.ts";

function ExportProgress({ file: { name, sizeBytes } }: { file: RemoteFile }): ReactNode {
  const bytesDone = useExportStore(({ fileExport }) => fileExport?.bytesDone ?? 0);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <View className="gap-2">
      <AppText variant="label" numberOfLines={2}>
        {name}
      </AppText>
      {sizeBytes !== null && (
        <SegmentMeter size="card" label={name} fraction={getFraction(bytesDone, sizeBytes)} />
      )}
      <View className="flex-row items-center gap-2">
        {sizeBytes === null && <Spinner />}
        <AppText variant="data" tone="content-secondary">
          {formatProgress(bytesDone, sizeBytes)}
        </AppText>
      </View>
    </View>
  );
}

export function ExportSheet(): ReactNode {
  const { t } = useTranslation();
  const file = useExportStore(({ fileExport }) => fileExport?.file);
  useEffect(() => {
    discardExports();
    return discardExports;
  }, []);
  if (!file) return null;

  return (
    <ModalSheet title={t("transfers.export.title")} isDismissible={false} onClose={cancelExport}>
      <View className="gap-4 px-4 pt-2">
        <ExportProgress file={file} />
        <ActionButton variant="outline" label={t("common.cancel")} onPress={cancelExport} />
      </View>
    </ModalSheet>
  );
}
