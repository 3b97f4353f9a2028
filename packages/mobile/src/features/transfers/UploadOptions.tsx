import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform, View } from "react-native";
import CameraLine from "react-native-remix-icon/src/icons/CameraLine";
import FileUploadLine from "react-native-remix-icon/src/icons/FileUploadLine";
import ImageLine from "react-native-remix-icon/src/icons/ImageLine";
import { ListRow } from "../../components/ui/ListRow.tsx";
import { MessageStrip } from "../../components/ui/MessageStrip.tsx";
import { Spinner } from "../../components/ui/Spinner.tsx";
import { useNasSession } from "../../hooks/useNasSession.ts";
import { getServices } from "../../services/services.ts";
import { showErrorToast } from "../../stores/toast.ts";
import type { UploadSource } from "./queue/transfer.ts";
import { pickUploadFiles, queueUploads } from "./queueUploads.ts";

const SOURCES = ["camera", "gallery", "files"] as const;
const SOURCE_ICONS = { camera: CameraLine, gallery: ImageLine, files: FileUploadLine };

type GatedSource = Exclude<UploadSource, "files">;

interface UploadOptionsProps {
  directoryPath: string;
  /** Called once the user has picked at least one file. */
  onPicked: () => void;
}

function PermissionNotice({ source }: { source: GatedSource }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="mx-4 border-b border-divider py-2">
      <MessageStrip
        tone="warning"
        message={t(`transfers.permission.${source}`)}
        action={{ label: t("common.openSettings"), onPress: () => void Linking.openSettings() }}
      />
    </View>
  );
}

export function UploadOptions({ directoryPath, onPicked }: UploadOptionsProps): ReactNode {
  const { t } = useTranslation();
  const scope = useNasSession();
  const [openSource, setOpenSource] = useState<UploadSource | null>(null);
  const [deniedSource, setDeniedSource] = useState<GatedSource | null>(null);

  // iOS hands the picker a bitmap, so only Android's camera apps write EXIF data.
  const cameraHint = Platform.OS === "android" ? undefined : t("transfers.cameraWithoutExif");

  async function uploadFrom(source: UploadSource): Promise<void> {
    if (source !== "files" && !(await getServices().pickers.requestPermission(source))) {
      setDeniedSource(source);
      return;
    }
    const request = { scope, source, directoryPath };
    const files = await pickUploadFiles(request);
    if (files.length === 0) return;
    onPicked();
    await queueUploads(request, files);
  }

  function handlePress(source: UploadSource): void {
    setDeniedSource(null);
    setOpenSource(source);
    void uploadFrom(source)
      .catch(showErrorToast)
      .finally(() => setOpenSource(null));
  }

  return SOURCES.map((source) => (
    <View key={source}>
      <ListRow
        icon={SOURCE_ICONS[source]}
        label={t(`transfers.sources.${source}`)}
        description={source === "camera" ? cameraHint : undefined}
        trailing={source === openSource && <Spinner />}
        disabled={openSource !== null}
        requiresConnection
        onPress={() => handlePress(source)}
      />
      {source === deniedSource && <PermissionNotice source={source} />}
    </View>
  ));
}
