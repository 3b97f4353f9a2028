import { canDownloadFile } from "@homebay/dsm/file-station";
import { getFileExtension } from "@homebay/shared";
import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import CloudOffLine from "react-native-remix-icon/src/icons/CloudOffLine";
import ErrorWarningLine from "react-native-remix-icon/src/icons/ErrorWarningLine";
import { getFileQueryKey } from "../../../api/fileQueries.ts";
import { ActionButton } from "../../../components/ui/ActionButton.tsx";
import { AppText } from "../../../components/ui/AppText.tsx";
import { Spinner } from "../../../components/ui/Spinner.tsx";
import { ThemedIcon } from "../../../components/ui/ThemedIcon.tsx";
import { useIsOffline } from "../../../hooks/useIsOffline.ts";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { getErrorMessage } from "../../../lib/errorMessage.ts";
import { showErrorToast } from "../../../stores/toast.ts";
import { queueDownloads } from "../../transfers/index.ts";
import type { LocalPlayback, PlaybackFailure } from "../playback/localPlayback.ts";
import { getVideoEntryQuery } from "../videoQueries.ts";
import type { QualityLookup } from "./useQualityLookup.ts";

interface FailurePanelProps {
  playback: LocalPlayback;
  path: string;
  failure: PlaybackFailure;
  lookup: QualityLookup;
}

function useReloadOnReconnection(playback: LocalPlayback, isOffline: boolean): void {
  const wasOffline = useRef(isOffline);
  useEffect(() => {
    if (wasOffline.current && !isOffline) playback.reloadSource();
    wasOffline.current = isOffline;
  }, [playback, isOffline]);
}

/** Such as `MKV / HEVC`. */
function getFormatName(path: string, lookup: QualityLookup): string {
  const parts = [getFileExtension(path), lookup.video?.file.videoCodec];
  return parts.filter(Boolean).join(" / ").toUpperCase();
}

export function FailurePanel({ playback, path, failure, lookup }: FailurePanelProps): ReactNode {
  const { t } = useTranslation();
  const session = useNasSession();
  const isOffline = useIsOffline();
  // A player hides the response, so these calls reveal a missing file or a refused download.
  const entryQuery = useQuery({ ...getVideoEntryQuery(session, path), staleTime: 0 });
  const downloadQuery = useQuery({
    queryKey: getFileQueryKey(session, "canDownload", path),
    queryFn: ({ signal }) => canDownloadFile(session.client, path, signal),
    enabled: failure.cause === "unplayable",
    gcTime: 0,
  });
  const { data: file, error: fileError } = entryQuery;
  const [otherQuality] = lookup.qualities;
  useReloadOnReconnection(playback, isOffline);

  function getCause(): string {
    if (isOffline) return t("videos.failure.offline");
    if (fileError) return getErrorMessage(fileError);
    if (downloadQuery.error) return getErrorMessage(downloadQuery.error);
    if (downloadQuery.data === false) return t("videos.failure.refused");
    if (failure.cause === "error") return getErrorMessage(failure.error);
    return t(`videos.failure.${failure.cause}`, { format: getFormatName(path, lookup) });
  }

  const isDiagnosing = !entryQuery.isFetchedAfterMount || downloadQuery.isLoading;
  if (isDiagnosing && !isOffline) return <Spinner size="large" />;
  return (
    <View className="mx-4 max-w-120 items-center gap-2 rounded-card border border-divider bg-surface p-4 portrait:self-stretch portrait:py-6">
      <View className="landscape:hidden">
        <ThemedIcon icon={isOffline ? CloudOffLine : ErrorWarningLine} size={32} />
      </View>
      <AppText role="heading" variant="heading">
        {t(isOffline ? "common.connection.offlineTitle" : "videos.failure.title")}
      </AppText>
      <AppText
        role="alert"
        variant="label"
        tone="content-secondary"
        className="text-center font-normal"
      >
        {getCause()}
      </AppText>
      <View className="mt-2 gap-2 portrait:self-stretch landscape:flex-row">
        {otherQuality && !fileError && (
          <ActionButton
            label={t("videos.failure.switchQuality", { quality: otherQuality })}
            onPress={() => playback.setQuality(otherQuality)}
          />
        )}
        {file && !fileError && (
          <ActionButton
            variant="outline"
            label={t("videos.failure.download")}
            onPress={() => void queueDownloads(session, [file]).catch(showErrorToast)}
          />
        )}
        <ActionButton
          variant="outline"
          label={t("common.retry")}
          onPress={() => playback.reloadSource()}
        />
      </View>
    </View>
  );
}
