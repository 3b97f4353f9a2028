import type { DownloadTask } from "@homebay/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import DeleteBinLine from "react-native-remix-icon/src/icons/DeleteBinLine";
import { AppText } from "../../components/ui/AppText.tsx";
import { ConfirmationSheet } from "../../components/ui/ConfirmationSheet.tsx";
import { isDownloadComplete } from "./taskGroups.ts";
import { useTaskAction } from "./useTaskAction.ts";

interface RemoveTasksSheetProps {
  tasks: DownloadTask[];
  onClose: () => void;
}

export function RemoveTasksSheet({ tasks, onClose }: RemoveTasksSheetProps): ReactNode {
  const { t } = useTranslation();
  const changeTasks = useTaskAction();
  const onlyTask = tasks.length === 1 ? tasks[0] : undefined;
  const keepsFiles = tasks.every(isDownloadComplete);

  function removeTasks(): void {
    changeTasks({ action: "delete", tasks });
    onClose();
  }

  return (
    <ConfirmationSheet
      icon={DeleteBinLine}
      tone="danger"
      title={
        onlyTask
          ? t("downloads.removal.title")
          : t("downloads.removal.titleWithCount", { taskCount: tasks.length })
      }
      description={
        keepsFiles ? t("downloads.removal.keepsFiles") : t("downloads.removal.discardsData")
      }
      action={{
        label: t("downloads.removal.confirm"),
        variant: "danger",
        requiresConnection: true,
        onPress: removeTasks,
      }}
      onCancel={onClose}
    >
      {onlyTask && (
        <AppText variant="data" tone="content-secondary">
          {onlyTask.title}
        </AppText>
      )}
    </ConfirmationSheet>
  );
}
