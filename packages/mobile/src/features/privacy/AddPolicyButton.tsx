import { type DirectorySharePolicy, MAX_POLICY_COUNT } from "@homebay/shared/companion";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import FolderAddLine from "react-native-remix-icon/src/icons/FolderAddLine";
import { DirectoryPicker } from "../../components/directory-picker/DirectoryPicker.tsx";
import { ActionButton } from "../../components/ui/ActionButton.tsx";
import type { PolicyEdit } from "./policyEdits.ts";

interface AddPolicyButtonProps {
  policies: DirectorySharePolicy[];
  disabled: boolean;
  onEdit: (edit: PolicyEdit) => void;
}

export function AddPolicyButton({ policies, disabled, onEdit }: AddPolicyButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);

  function findProblem(path: string): string | null {
    if (policies.length >= MAX_POLICY_COUNT)
      return t("privacy.rules.limitReached", { limit: MAX_POLICY_COUNT });
    const hasPolicy = policies.some(({ directoryPath }) => directoryPath === path);
    return hasPolicy ? t("privacy.rules.duplicate") : null;
  }

  function addPolicy(directoryPath: string): void {
    setIsPicking(false);
    onEdit({ action: "add", directoryPath });
  }

  return (
    <>
      <ActionButton
        icon={FolderAddLine}
        label={t("privacy.rules.add")}
        className="flex-1"
        disabled={disabled}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DirectoryPicker
          title={t("privacy.rules.add")}
          confirmLabel={t("privacy.rules.addConfirm")}
          isForWriting={false}
          findProblem={findProblem}
          onSelect={addPolicy}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
