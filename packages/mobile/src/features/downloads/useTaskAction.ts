import { applyTaskAction, type TaskAction } from "@homebay/dsm/download-station";
import type { DownloadTask } from "@homebay/shared";
import { useMutation } from "@tanstack/react-query";
import { delay } from "es-toolkit";
import { create } from "zustand";
import { useNasSession } from "../../hooks/useNasSession.ts";
import type { NasSession } from "../../stores/sessions.ts";
import { refreshDownloadTasks } from "./useDownloadTasks.ts";

interface TaskChange {
  action: TaskAction;
  tasks: DownloadTask[];
}

/** DSM can take seconds to show an accepted action in its list. */
const CONFIRMATION_DELAYS_MS = [0, 1_000, 2_000, 2_000];

const usePendingActionStore = create<Partial<Record<string, TaskAction>>>(() => ({}));

function getTaskKey({ serverId }: NasSession, { id }: DownloadTask): string {
  return `${serverId}/${id}`;
}

function setPendingAction(session: NasSession, tasks: DownloadTask[], action?: TaskAction): void {
  const entries = tasks.map((task) => [getTaskKey(session, task), action] as const);
  usePendingActionStore.setState(Object.fromEntries(entries));
}

async function pollUntilChanged(session: NasSession, tasks: DownloadTask[]): Promise<void> {
  const previousStates = new Map(tasks.map(({ id, state }) => [id, state]));
  for (const delayMs of CONFIRMATION_DELAYS_MS) {
    await delay(delayMs);
    const currentTasks = await refreshDownloadTasks(session);
    if (currentTasks.every(({ id, state }) => state !== previousStates.get(id))) return;
  }
}

async function changeTasks(session: NasSession, { action, tasks }: TaskChange): Promise<void> {
  const pendingActions = usePendingActionStore.getState();
  const idleTasks = tasks.filter((task) => pendingActions[getTaskKey(session, task)] !== action);
  if (idleTasks.length === 0) return;

  setPendingAction(session, idleTasks, action);
  try {
    const taskIds = idleTasks.map(({ id }) => id);
    await applyTaskAction(session.client, action, taskIds);
    await pollUntilChanged(session, idleTasks);
  } catch (error) {
    // The usual cause is that the list on screen is out of date.
    void refreshDownloadTasks(session);
    throw error;
  } finally {
    setPendingAction(session, idleTasks);
  }
}

/** Changes of different tasks can overlap. Repeating a task's pending action sends nothing. */
export function useTaskAction(): (change: TaskChange) => void {
  const session = useNasSession();
  return useMutation({ mutationFn: (change: TaskChange) => changeTasks(session, change) }).mutate;
}

/** The action that was sent for `task` and that no poll has confirmed yet. */
export function usePendingAction(task: DownloadTask): TaskAction | undefined {
  const taskKey = getTaskKey(useNasSession(), task);
  return usePendingActionStore((pendingActions) => pendingActions[taskKey]);
}
