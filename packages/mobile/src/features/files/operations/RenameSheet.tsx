import { renameEntry } from "@homebay/dsm/file-station";
import { type FileEntry, getFileExtension } from "@homebay/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FileNameSheet } from "../../../components/FileNameSheet.tsx";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { showToast } from "../../../stores/toast.ts";
import { updateEntrySets } from "../entrySetQueries.ts";

interface RenameSheetProps {
  entry: FileEntry;
  onRenamed: () => void;
  onClose: () => void;
}

export function RenameSheet({ entry, onRenamed, onClose }: RenameSheetProps): ReactNode {
  const { t } = useTranslation();
  const session = useNasSession();

  function getHint(name: string): string | undefined {
    const keepsExtension = getFileExtension(name.trim()) === getFileExtension(entry.name);
    return entry.isDir || keepsExtension ? undefined : t("files.name.extensionChanged");
  }

  async function saveName(name: string): Promise<void> {
    if (name === entry.name) return;
    const newPath = await renameEntry(session.client, entry.path, name);
    updateEntrySets(session, new Map([[entry.path, newPath]]));
    showToast(t("files.name.renamed", { name }));
    onRenamed();
  }

  return (
    <FileNameSheet
      title={t("files.actions.rename")}
      submitLabel={t("common.save")}
      initialName={entry.name}
      getHint={getHint}
      saveName={saveName}
      onClose={onClose}
    />
  );
}
