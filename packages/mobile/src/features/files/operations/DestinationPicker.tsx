import type { CopyMoveRequest } from "@homebay/dsm/file-station";
import { getParentPath, isInRecycleBin, isWithinDirectory, ROOT_PATH } from "@homebay/shared";
import { uniq } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DirectoryPicker } from "../../../components/directory-picker/DirectoryPicker.tsx";
import { startCopyOrMove } from "./fileOperations.ts";
import type { OperationRequest } from "./runOperation.ts";

interface DestinationPickerProps {
  operation: CopyMoveRequest["operation"];
  request: OperationRequest;
  onClose: () => void;
}

export function DestinationPicker({
  operation,
  request,
  onClose,
}: DestinationPickerProps): ReactNode {
  const { t } = useTranslation();
  const { entries } = request;
  const parentPaths = uniq(entries.map(({ path }) => getParentPath(path)));
  const sourcePath = parentPaths.length === 1 ? parentPaths[0] : undefined;

  function findProblem(destinationPath: string): string | null {
    if (destinationPath === sourcePath) return t("files.picker.sameDirectory");
    const isInsideSource = entries.some(
      ({ isDir, path }) => isDir && isWithinDirectory(destinationPath, path),
    );
    return isInsideSource ? t("files.picker.insideSource") : null;
  }

  function selectDestination(destinationPath: string): void {
    onClose();
    startCopyOrMove(request, { operation, destinationPath });
  }

  return (
    <DirectoryPicker
      title={t(`files.picker.${operation}.title`, { amount: entries.length })}
      confirmLabel={t(`files.picker.${operation}.confirm`)}
      initialPath={sourcePath && !isInRecycleBin(sourcePath) ? sourcePath : ROOT_PATH}
      findProblem={findProblem}
      onSelect={selectDestination}
      onClose={onClose}
    />
  );
}
