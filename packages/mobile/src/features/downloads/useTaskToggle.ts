import type { DownloadTask } from "@homebay/shared";
import { useTranslation } from "react-i18next";
import PauseCircleLine from "react-native-remix-icon/src/icons/PauseCircleLine";
import PlayCircleLine from "react-native-remix-icon/src/icons/PlayCircleLine";
import RestartLine from "react-native-remix-icon/src/icons/RestartLine";
import type { IconComponent } from "../../components/ui/ThemedIcon.tsx";
import { useIsOffline } from "../../hooks/useIsOffline.ts";
import { usePendingAction, useTaskAction } from "./useTaskAction.ts";

const TOGGLES = {
  pause: { action: "pause", icon: PauseCircleLine },
  resume: { action: "resume", icon: PlayCircleLine },
  retry: { action: "resume", icon: RestartLine },
} as const;

export interface TaskToggle {
  label: string;
  icon: IconComponent;
  disabled: boolean;
  onPress: () => void;
}

function getToggleName({ state, phase }: DownloadTask): keyof typeof TOGGLES | null {
  if (state === "paused") return "resume";
  if (state === "error") return "retry";
  return state === "finished" && phase !== "seeding" ? null : "pause";
}

/** The control that pauses, resumes or retries `task`, or null when none applies. */
export function useTaskToggle(task: DownloadTask): TaskToggle | null {
  const { t } = useTranslation();
  const changeTasks = useTaskAction();
  const pendingAction = usePendingAction(task);
  const isOffline = useIsOffline();
  const toggleName = getToggleName(task);
  if (!toggleName) return null;

  const { action, icon } = TOGGLES[toggleName];
  return {
    label: t(`downloads.actions.${toggleName}`),
    icon,
    disabled: isOffline || pendingAction !== undefined,
    onPress: () => changeTasks({ action, tasks: [task] }),
  };
}
