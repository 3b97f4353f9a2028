import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import AddLine from "react-native-remix-icon/src/icons/AddLine";
import FolderAddLine from "react-native-remix-icon/src/icons/FolderAddLine";
import { NewDirectorySheet } from "../../../components/directory-picker/NewDirectorySheet.tsx";
import { ListRow } from "../../../components/ui/ListRow.tsx";
import { ModalSheet } from "../../../components/ui/ModalSheet.tsx";
import { ThemedIcon } from "../../../components/ui/ThemedIcon.tsx";
import { TouchTarget } from "../../../components/ui/TouchTarget.tsx";
import { formatEntryName } from "../../../lib/entryName.ts";
import { showToast } from "../../../stores/toast.ts";
import { UploadOptions } from "../../transfers/index.ts";

/** The floating "+" and its sheets. */
export function AddButton({ directoryPath }: { directoryPath: string }): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<"options" | "newDirectory" | null>(null);
  const closeSheet = (): void => setSheet(null);

  return (
    <>
      <TouchTarget
        aria-label={t("files.actions.add")}
        className="size-14 items-center justify-center rounded-full bg-accent shadow-lg"
        requiresConnection
        onPress={() => setSheet("options")}
      >
        <ThemedIcon icon={AddLine} color="on-accent" size={28} />
      </TouchTarget>
      {sheet === "options" && (
        <ModalSheet
          title={t("files.actions.addTo", { name: formatEntryName(directoryPath) })}
          onClose={closeSheet}
        >
          <UploadOptions directoryPath={directoryPath} onPicked={closeSheet} />
          <ListRow
            label={t("files.actions.newDirectory")}
            icon={FolderAddLine}
            requiresConnection
            onPress={() => setSheet("newDirectory")}
          />
        </ModalSheet>
      )}
      {sheet === "newDirectory" && (
        <NewDirectorySheet
          parentPath={directoryPath}
          onCreated={(path) => showToast(t("files.name.created", { name: formatEntryName(path) }))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
