import type { DownloadTask } from "@homebay/shared";
import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Download2Line from "react-native-remix-icon/src/icons/Download2Line";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../../components/ui/AppText.tsx";
import { EmptyPlaceholder } from "../../components/ui/EmptyPlaceholder.tsx";
import { PullToRefresh } from "../../components/ui/PullToRefresh.tsx";
import { GROUP_NAMES, type GroupName, groupTasks } from "./taskGroups.ts";
import { TaskRow } from "./TaskRow.tsx";

interface GroupHeadingItem {
  id: GroupName;
  taskCount: number;
}

function getListItems(tasks: DownloadTask[]): (GroupHeadingItem | DownloadTask)[] {
  const groups = groupTasks(tasks);
  return GROUP_NAMES.filter((name) => groups[name].length > 0).flatMap((name) => [
    { id: name, taskCount: groups[name].length },
    ...groups[name],
  ]);
}

function GroupHeading({ id, taskCount }: GroupHeadingItem): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="mx-4 border-b border-divider pt-5 pb-2">
      <AppText role="heading" variant="caption" tone="content-secondary">
        {t("downloads.groupHeading", { title: t(`downloads.groups.${id}`), taskCount })}
      </AppText>
    </View>
  );
}

interface TaskListProps {
  tasks: DownloadTask[];
  onSelect: (taskId: string) => void;
  onRefresh: () => Promise<unknown>;
}

export function TaskList({ tasks, onSelect, onRefresh }: TaskListProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <FlashList
      data={getListItems(tasks)}
      keyExtractor={({ id }) => id}
      getItemType={(item) => ("taskCount" in item ? "heading" : "task")}
      renderItem={({ item }) =>
        "taskCount" in item ? (
          <GroupHeading {...item} />
        ) : (
          <TaskRow task={item} onSelect={onSelect} />
        )
      }
      // Otherwise the list would scroll after a visible task that moves to another group.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      ListEmptyComponent={
        <EmptyPlaceholder
          icon={Download2Line}
          title={t("downloads.empty.title")}
          description={t("downloads.empty.description")}
        />
      }
    />
  );
}
