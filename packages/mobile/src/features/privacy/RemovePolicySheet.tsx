import type { DirectorySharePolicy } from "@homebay/shared/companion";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import FolderShield2Line from "react-native-remix-icon/src/icons/FolderShield2Line";
import { AppText } from "../../components/ui/AppText.tsx";
import { ConfirmationSheet } from "../../components/ui/ConfirmationSheet.tsx";
import { findInheritedPolicy, POLICY_FLAGS, type PolicyEdit } from "./policyEdits.ts";

interface RemovePolicySheetProps {
  directoryPath: string;
  policies: DirectorySharePolicy[];
  onEdit: (edit: PolicyEdit) => void;
  onClose: () => void;
}

/** Removing an exception can allow more than before, so the sheet says what applies afterwards. */
export function RemovePolicySheet({
  directoryPath,
  policies,
  onEdit,
  onClose,
}: RemovePolicySheetProps): ReactNode {
  const { t } = useTranslation();
  const inheritedPolicy = findInheritedPolicy(policies, directoryPath);
  const kinds = POLICY_FLAGS.filter(({ flag }) => inheritedPolicy?.[flag])
    .map(({ kind }) => t(`files.types.${kind}`))
    .join("、");
  const description =
    inheritedPolicy && kinds
      ? t("privacy.removal.inherits", { path: inheritedPolicy.directoryPath, kinds })
      : t("privacy.removal.blocksAll");

  function removePolicy(): void {
    onEdit({ action: "remove", directoryPath });
    onClose();
  }

  return (
    <ConfirmationSheet
      icon={FolderShield2Line}
      tone={kinds ? "warning" : "accent-content"}
      title={t("privacy.removal.title")}
      description={description}
      action={{
        label: t("privacy.removal.confirm"),
        requiresConnection: true,
        onPress: removePolicy,
      }}
      onCancel={onClose}
    >
      <AppText variant="data">{directoryPath}</AppText>
    </ConfirmationSheet>
  );
}
