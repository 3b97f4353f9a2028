import { type DownloadTask, formatBytes } from "@homebay/shared";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import DeleteBinLine from "react-native-remix-icon/src/icons/DeleteBinLine";
import FolderOpenLine from "react-native-remix-icon/src/icons/FolderOpenLine";
import { AppText } from "../../components/ui/AppText.tsx";
import { ListGroup } from "../../components/ui/ListGroup.tsx";
import { ListRow } from "../../components/ui/ListRow.tsx";
import { ModalSheet } from "../../components/ui/ModalSheet.tsx";
import { formatDateTime } from "../../lib/format.ts";
import { RemoveTasksSheet } from "./RemoveTasksSheet.tsx";
import { isDownloadComplete } from "./taskGroups.ts";
import { TaskProgress } from "./TaskProgress.tsx";
import { useOpenInFiles } from "./useOpenInFiles.ts";
import { useTaskToggle } from "./useTaskToggle.ts";

function Property({ label, value }: { label: string; value: string | null }): ReactNode {
  if (value === null) return null;
  return (
    <View accessible className="flex-row items-baseline gap-4">
      <AppText variant="caption" tone="content-secondary">
        {label}
      </AppText>
      <AppText variant="data" className="flex-1 text-right">
        {value}
      </AppText>
    </View>
  );
}

function TaskProperties({ task }: { task: DownloadTask }): ReactNode {
  const { t } = useTranslation();
  const { sizeBytes, createdAt, completedAt } = task;
  const downloadedSize = formatBytes(task.downloadedBytes);

  return (
    <View className="gap-2">
      <Property
        label={t("downloads.details.downloaded")}
        value={sizeBytes > 0 ? `${downloadedSize} / ${formatBytes(sizeBytes)}` : downloadedSize}
      />
      {task.source !== "url" && (
        <>
          <Property
            label={t("downloads.details.uploaded")}
            value={formatBytes(task.uploadedBytes)}
          />
          <Property label={t("downloads.details.peerCount")} value={String(task.peerCount)} />
        </>
      )}
      <Property label={t("downloads.details.destination")} value={task.destination} />
      <Property
        label={t("downloads.details.source")}
        value={t(`downloads.details.sources.${task.source}`)}
      />
      <Property label={t("downloads.details.owner")} value={task.owner} />
      <Property
        label={t("downloads.details.createdAt")}
        value={createdAt && formatDateTime(createdAt)}
      />
      <Property
        label={t("downloads.details.completedAt")}
        value={completedAt && formatDateTime(completedAt)}
      />
    </View>
  );
}

interface TaskDetailsSheetProps {
  task: DownloadTask;
  onClose: () => void;
}

export function TaskDetailsSheet({ task, onClose }: TaskDetailsSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isRemoving, setIsRemoving] = useState(false);
  const toggle = useTaskToggle(task);
  const opening = useOpenInFiles(onClose);

  if (isRemoving) return <RemoveTasksSheet tasks={[task]} onClose={onClose} />;
  return (
    <ModalSheet title={t("downloads.details.title")} onClose={onClose}>
      <View className="gap-4 px-4 pb-4">
        <View className="gap-1 rounded-card border border-divider p-3">
          <AppText selectable variant="label">
            {task.title}
          </AppText>
          <TaskProgress task={task} />
        </View>
        <TaskProperties task={task} />
      </View>
      <ListGroup>
        {toggle && <ListRow {...toggle} tone="accent-content" />}
        {isDownloadComplete(task) && (
          <ListRow
            icon={FolderOpenLine}
            label={t("downloads.details.openInFiles")}
            disabled={opening.isPending}
            requiresConnection
            onPress={() => opening.mutate(task)}
          />
        )}
        <ListRow
          icon={DeleteBinLine}
          label={t("downloads.details.remove")}
          tone="danger"
          requiresConnection
          onPress={() => setIsRemoving(true)}
        />
      </ListGroup>
    </ModalSheet>
  );
}
