import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DirectoryPicker } from "../../../components/directory-picker/DirectoryPicker.tsx";
import { useDestination } from "./useDestination.ts";

export function DestinationPicker({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { path, setPath } = useDestination();

  function selectPath(selectedPath: string): void {
    setPath(selectedPath);
    onClose();
  }

  return (
    <DirectoryPicker
      title={t("downloads.add.destination")}
      confirmLabel={t("downloads.add.selectDestination")}
      initialPath={path ?? undefined}
      onSelect={selectPath}
      onClose={onClose}
    />
  );
}
