import { create } from "zustand";
import { getServices } from "../../services/services.ts";
import type { DownloadDestination } from "./queue/transfer.ts";

export interface DestinationPrompt {
  itemCount: number;
  /** Null dismisses the prompt. */
  onAnswer: (destination: DownloadDestination | null) => void;
}

interface PromptState {
  destinationPrompt: DestinationPrompt | null;
  isGalleryDenied: boolean;
}

/** The questions that `TransferHost` shows for functions outside React. */
export const usePromptStore = create<PromptState>(() => ({
  destinationPrompt: null,
  isGalleryDenied: false,
}));

export function dismissPrompts(): void {
  usePromptStore.getState().destinationPrompt?.onAnswer(null);
  usePromptStore.setState({ isGalleryDenied: false });
}

export function askForDestination(itemCount: number): Promise<DownloadDestination | null> {
  dismissPrompts();
  return new Promise((resolve) => {
    const onAnswer: DestinationPrompt["onAnswer"] = (destination) => {
      usePromptStore.setState({ destinationPrompt: null });
      resolve(destination);
    };
    usePromptStore.setState({ destinationPrompt: { itemCount, onAnswer } });
  });
}

/** After a refusal, shows the reason with a link to the system settings. */
export async function ensureGalleryPermission(): Promise<boolean> {
  const isGranted = await getServices().fileDestinations.requestGalleryPermission();
  usePromptStore.setState({ isGalleryDenied: !isGranted });
  return isGranted;
}
