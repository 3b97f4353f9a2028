import { getDirectorySize } from "@homebay/dsm/file-station";
import { type FileEntry, formatBytes, getFileExtension, getParentPath } from "@homebay/shared";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListGroup } from "../../../components/ui/ListGroup.tsx";
import { ListRow } from "../../../components/ui/ListRow.tsx";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { formatDateTime } from "../../../lib/format.ts";
import { i18n } from "../../../locales/i18n.ts";
import { openDirectoryInFiles } from "../filesStore.ts";

function formatEntryType({ isDir, name }: FileEntry): string {
  if (isDir) return i18n.t("files.details.directory");
  const extension = getFileExtension(name).toUpperCase();
  if (extension === "") return i18n.t("files.details.file");
  return i18n.t("files.details.fileWithExtension", { extension });
}

function DirectorySizeRows({ path }: { path: string }): ReactNode {
  const { t } = useTranslation();
  const { serverId, account, client } = useNasSession();
  const { data: size, isError } = useQuery({
    // Not a file query: each finished upload would restart the walk of the directory.
    queryKey: [serverId, account, "directorySize", path],
    queryFn: ({ signal }) => getDirectorySize(client, path, signal),
    gcTime: 0,
  });
  const statusText = t(isError ? "common.unavailable" : "files.details.calculating");

  return (
    <>
      <ListRow
        label={t("files.details.size")}
        value={size ? formatBytes(size.sizeBytes) : statusText}
      />
      <ListRow
        label={t("files.details.content")}
        value={size ? t("files.details.contentCounts", { ...size }) : statusText}
      />
    </>
  );
}

interface MetadataRowsProps {
  entry: FileEntry;
  ownerName: string | undefined;
}

export function MetadataRows({ entry, ownerName }: MetadataRowsProps): ReactNode {
  const { t } = useTranslation();
  const session = useNasSession();
  const parentPath = getParentPath(entry.path);

  return (
    <ListGroup>
      <ListRow label={t("files.details.type")} value={formatEntryType(entry)} />
      {entry.isDir ? (
        <DirectorySizeRows path={entry.path} />
      ) : (
        <ListRow label={t("files.details.size")} value={formatBytes(entry.sizeBytes)} />
      )}
      <ListRow label={t("files.details.modified")} value={formatDateTime(entry.mtime)} />
      <ListRow
        label={t("files.details.location")}
        value={parentPath}
        onPress={() => openDirectoryInFiles(session, parentPath)}
      />
      {ownerName !== undefined && <ListRow label={t("files.details.owner")} value={ownerName} />}
    </ListGroup>
  );
}
