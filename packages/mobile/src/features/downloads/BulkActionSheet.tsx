import type { TaskAction } from "@homebay/dsm/download-station";
import type { DownloadTask } from "@homebay/shared";
import { partition } from "es-toolkit";
import { type ComponentProps, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import DeleteBinLine from "react-native-remix-icon/src/icons/DeleteBinLine";
import PauseCircleLine from "react-native-remix-icon/src/icons/PauseCircleLine";
import PlayCircleLine from "react-native-remix-icon/src/icons/PlayCircleLine";
import { ListGroup } from "../../components/ui/ListGroup.tsx";
import { ListRow } from "../../components/ui/ListRow.tsx";
import { ModalSheet } from "../../components/ui/ModalSheet.tsx";
import { RemoveTasksSheet } from "./RemoveTasksSheet.tsx";
import { groupTasks } from "./taskGroups.ts";
import { useTaskAction } from "./useTaskAction.ts";

function BulkActionRow({
  taskCount,
  ...rowProps
}: ComponentProps<typeof ListRow> & { taskCount: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      tone="accent-content"
      value={t("downloads.bulk.taskCount", { taskCount })}
      disabled={taskCount === 0}
      requiresConnection
      {...rowProps}
    />
  );
}

interface BulkActionSheetProps {
  tasks: DownloadTask[];
  onClose: () => void;
}

export function BulkActionSheet({ tasks, onClose }: BulkActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isRemoving, setIsRemoving] = useState(false);
  const changeTasks = useTaskAction();
  const { active, complete } = groupTasks(tasks);
  const [pausedTasks, runningTasks] = partition(active, ({ state }) => state === "paused");
  const finishedTasks = complete.filter(({ phase }) => phase !== "seeding");

  function applyAction(action: TaskAction, targetTasks: DownloadTask[]): void {
    changeTasks({ action, tasks: targetTasks });
    onClose();
  }

  if (isRemoving) return <RemoveTasksSheet tasks={finishedTasks} onClose={onClose} />;
  return (
    <ModalSheet title={t("downloads.bulk.title")} onClose={onClose}>
      <ListGroup caption={t("downloads.bulk.caption")}>
        <BulkActionRow
          icon={PauseCircleLine}
          label={t("downloads.bulk.pause")}
          taskCount={runningTasks.length}
          onPress={() => applyAction("pause", runningTasks)}
        />
        <BulkActionRow
          icon={PlayCircleLine}
          label={t("downloads.bulk.resume")}
          taskCount={pausedTasks.length}
          onPress={() => applyAction("resume", pausedTasks)}
        />
        <BulkActionRow
          icon={DeleteBinLine}
          label={t("downloads.bulk.clear")}
          tone="danger"
          taskCount={finishedTasks.length}
          onPress={() => setIsRemoving(true)}
        />
      </ListGroup>
    </ModalSheet>
  );
}
