import { formatBytes } from "@homebay/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import File3Line from "react-native-remix-icon/src/icons/File3Line";
import FileAddLine from "react-native-remix-icon/src/icons/FileAddLine";
import { tv } from "tailwind-variants";
import { AppText } from "../../../components/ui/AppText.tsx";
import { ThemedIcon } from "../../../components/ui/ThemedIcon.tsx";
import { TouchTarget } from "../../../components/ui/TouchTarget.tsx";
import { useSingleMutation } from "../../../hooks/useSingleMutation.ts";
import { getErrorMessage } from "../../../lib/errorMessage.ts";
import { pickTorrent, type TorrentFile } from "./torrentFile.ts";

const getBoxClasses = tv({
  base: "min-h-36 items-center justify-center gap-1 rounded-control border border-field-border p-4",
  variants: { isEmpty: { true: "border-dashed" }, isInvalid: { true: "border-danger" } },
});

interface TorrentFieldProps {
  torrent: TorrentFile | null;
  onChange: (torrent: TorrentFile | null) => void;
}

export function TorrentField({ torrent, onChange }: TorrentFieldProps): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useSingleMutation({
    mutationFn: pickTorrent,
    onSuccess: (pickedTorrent) => onChange(pickedTorrent ?? torrent),
    onError: () => onChange(null),
    meta: { showsOwnError: true },
  });

  return (
    <View className="gap-1">
      <TouchTarget
        className={getBoxClasses({ isEmpty: !torrent, isInvalid: error !== null })}
        disabled={isPending}
        onPress={mutate}
      >
        <ThemedIcon icon={torrent ? File3Line : FileAddLine} color="accent-graphic" size={32} />
        <AppText variant="label" numberOfLines={3} className="text-center">
          {torrent?.name ?? t("downloads.add.pickTorrent")}
        </AppText>
        <AppText variant="caption" tone="content-secondary">
          {torrent
            ? t("downloads.add.torrentPicked", { size: formatBytes(torrent.sizeBytes) })
            : t("downloads.add.torrentHint")}
        </AppText>
      </TouchTarget>
      {error && (
        <AppText role="alert" variant="caption" tone="danger">
          {getErrorMessage(error)}
        </AppText>
      )}
    </View>
  );
}
