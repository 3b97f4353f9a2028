import { type FileEntry, formatBytes, getParentPath } from "@homebay/shared";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { isExpiryError } from "../../../api/companion/errors.ts";
import { getCompanionQueryKey } from "../../../api/companion/queryKeys.ts";
import { getFileResultPage } from "../../../api/companion/results.ts";
import { FileEntryIcon } from "../../../components/FileEntryIcon.tsx";
import { ActionButton } from "../../../components/ui/ActionButton.tsx";
import { AppText } from "../../../components/ui/AppText.tsx";
import { TouchTarget } from "../../../components/ui/TouchTarget.tsx";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { useCompanion } from "../../companion/index.ts";
import { openDirectoryInFiles, openResultsInFiles } from "../../files/index.ts";
import { openResultsInPhotos } from "../../photos/index.ts";
import { PhotoStrip, PREVIEW_COUNT } from "./PhotoStrip.tsx";
import { ResultFallback, RowShapes } from "./ResultFallback.tsx";
import { StaleResultNotice } from "./StaleResultNotice.tsx";
import { type ResultHandle, useResultOpener } from "./useResultOpener.ts";

const TAB_OPENERS = { openInFiles: openResultsInFiles, openInPhotos: openResultsInPhotos };

function OpenResultButton({
  result,
  action,
}: {
  result: ResultHandle;
  action: keyof typeof TAB_OPENERS;
}): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useResultOpener(result);

  return (
    <ActionButton
      variant="outline"
      className="min-h-11 flex-1 px-1"
      label={t(`ask.results.${action}`)}
      isPending={isPending}
      requiresConnection
      onPress={() => mutate(TAB_OPENERS[action])}
    />
  );
}

function FilePreviewRow({ entry }: { entry: FileEntry }): ReactNode {
  const { t } = useTranslation();
  const session = useNasSession();
  const directoryPath = getParentPath(entry.path);

  return (
    <TouchTarget
      accessibilityHint={t("ask.results.openDirectoryHint")}
      className="min-h-13 flex-row items-center gap-3"
      onPress={() => openDirectoryInFiles(session, directoryPath)}
    >
      <FileEntryIcon entry={entry} />
      <View className="flex-1">
        <AppText variant="label" numberOfLines={1} ellipsizeMode="middle">
          {entry.name}
        </AppText>
        <AppText variant="data" tone="content-secondary" numberOfLines={1} ellipsizeMode="head">
          {directoryPath}
        </AppText>
      </View>
      <AppText variant="data" tone="content-secondary">
        {formatBytes(entry.sizeBytes)}
      </AppText>
    </TouchTarget>
  );
}

interface FileResultProps extends ResultHandle {
  kind: "files" | "photos";
  requestText: string;
}

/** The first files of a result, and the buttons that open all of them. */
export function FileResult({ kind, requestText, ...result }: FileResultProps): ReactNode {
  const session = useNasSession();
  const { canQuery } = useCompanion();
  const {
    data: page,
    error,
    refetch,
  } = useQuery({
    queryKey: getCompanionQueryKey(session, "results", result.resultId),
    queryFn: ({ signal }) =>
      getFileResultPage(session, result.resultId, { limit: PREVIEW_COUNT }, signal),
    enabled: canQuery,
  });

  if (isExpiryError(error)) return <StaleResultNotice cause="expired" requestText={requestText} />;
  if (!page) {
    return (
      <ResultFallback error={error} onRetry={refetch}>
        {kind === "photos" ? (
          <View className="aspect-4/1 rounded-control bg-inset" />
        ) : (
          <RowShapes rowCount={Math.min(result.itemCount, PREVIEW_COUNT)} />
        )}
        <View className="mt-2 h-11 rounded-control bg-inset" />
      </ResultFallback>
    );
  }
  if (page.items.length === 0 && page.nextCursor === null) {
    return <StaleResultNotice cause="moved" requestText={requestText} />;
  }

  const hasMedia =
    kind === "photos" || page.items.some(({ type }) => type === "image" || type === "video");
  return (
    <>
      {kind === "photos" ? (
        <PhotoStrip result={result} entries={page.items} />
      ) : (
        page.items.map((entry) => <FilePreviewRow key={entry.path} entry={entry} />)
      )}
      <View className="mt-2 flex-row gap-2">
        {hasMedia && <OpenResultButton result={result} action="openInPhotos" />}
        <OpenResultButton result={result} action="openInFiles" />
      </View>
    </>
  );
}
