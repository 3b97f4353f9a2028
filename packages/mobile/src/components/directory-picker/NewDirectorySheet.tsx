import { createDirectory } from "@homebay/dsm/file-station";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNasSession } from "../../hooks/useNasSession.ts";
import { FileNameSheet } from "../FileNameSheet.tsx";

interface NewDirectorySheetProps {
  parentPath: string;
  onCreated: (path: string) => void;
  onClose: () => void;
}

export function NewDirectorySheet({
  parentPath,
  onCreated,
  onClose,
}: NewDirectorySheetProps): ReactNode {
  const { t } = useTranslation();
  const { client } = useNasSession();

  return (
    <FileNameSheet
      title={t("files.actions.newDirectory")}
      submitLabel={t("files.name.create")}
      saveName={async (name) => onCreated(await createDirectory(client, parentPath, name))}
      onClose={onClose}
    />
  );
}
