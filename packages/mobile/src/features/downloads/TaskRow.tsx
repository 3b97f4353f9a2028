import type { DownloadTask } from "@homebay/shared";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import FolderOpenLine from "react-native-remix-icon/src/icons/FolderOpenLine";
import { AppText } from "../../components/ui/AppText.tsx";
import { IconAction } from "../../components/ui/IconAction.tsx";
import { TouchTarget } from "../../components/ui/TouchTarget.tsx";
import { SwipeToggle } from "./SwipeToggle.tsx";
import { TaskProgress } from "./TaskProgress.tsx";
import { useOpenInFiles } from "./useOpenInFiles.ts";
import { useTaskToggle } from "./useTaskToggle.ts";

function OpenInFilesAction({ task }: { task: DownloadTask }): ReactNode {
  const { t } = useTranslation();
  const opening = useOpenInFiles();
  const action = t("downloads.details.openInFiles");

  return (
    <IconAction
      icon={FolderOpenLine}
      label={t("downloads.actionOnTask", { action, title: task.title })}
      disabled={opening.isPending}
      requiresConnection
      onPress={() => opening.mutate(task)}
    />
  );
}

interface TaskRowProps {
  task: DownloadTask;
  onSelect: (taskId: string) => void;
}

export const TaskRow = memo(function TaskRow({ task, onSelect }: TaskRowProps): ReactNode {
  const { t } = useTranslation();
  const toggle = useTaskToggle(task);

  return (
    <SwipeToggle toggle={toggle}>
      <View className="flex-row items-center bg-canvas pr-1">
        <TouchTarget className="flex-1 gap-0.5 py-3 pr-1 pl-4" onPress={() => onSelect(task.id)}>
          <AppText variant="label" numberOfLines={2}>
            {task.title}
          </AppText>
          <TaskProgress task={task} />
        </TouchTarget>
        {toggle ? (
          <IconAction
            {...toggle}
            label={t("downloads.actionOnTask", { action: toggle.label, title: task.title })}
          />
        ) : (
          <OpenInFilesAction task={task} />
        )}
        <View className="absolute inset-x-4 bottom-0 h-px bg-divider" />
      </View>
    </SwipeToggle>
  );
});
