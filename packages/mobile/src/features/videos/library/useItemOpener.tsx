import type { LibraryItem } from "@homebay/dsm/video-station";
import { getBaseName, getParentPath } from "@homebay/shared";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ListGroup } from "../../../components/ui/ListGroup.tsx";
import { ListRow } from "../../../components/ui/ListRow.tsx";
import { ModalSheet } from "../../../components/ui/ModalSheet.tsx";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { showToast } from "../../../stores/toast.ts";
import { openPlayer } from "../openPlayer.ts";
import { ResumeTag } from "../ResumeTag.tsx";
import { getItemPaths } from "./libraryItem.ts";

/** An item with one file plays at once. For parts or versions, `fileSheet` asks which. */
export function useItemOpener(): { openItem: (item: LibraryItem) => void; fileSheet: ReactNode } {
  const { t } = useTranslation();
  const session = useNasSession();
  const [sheetItem, setSheetItem] = useState<LibraryItem | null>(null);

  function openFile(path: string): void {
    setSheetItem(null);
    openPlayer(session, path);
  }

  function openItem(item: LibraryItem): void {
    const [firstPath, secondPath] = getItemPaths(item);
    if (secondPath) setSheetItem(item);
    else if (firstPath) openFile(firstPath);
    else showToast(t("videos.library.noFiles"), "warning");
  }

  const fileSheet = sheetItem && (
    <ModalSheet title={sheetItem.title} onClose={() => setSheetItem(null)}>
      <ListGroup>
        {getItemPaths(sheetItem).map((path) => (
          <ListRow
            key={path}
            label={getBaseName(path)}
            description={getParentPath(path)}
            trailing={<ResumeTag paths={[path]} />}
            onPress={() => openFile(path)}
          />
        ))}
      </ListGroup>
    </ModalSheet>
  );
  return { openItem, fileSheet };
}
