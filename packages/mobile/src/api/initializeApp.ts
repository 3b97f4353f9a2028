import { focusManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { createStore } from "zustand";
import { provideServices, type Services } from "../services/services.ts";
import { loadStoredRecords } from "../stores/storedRecord.ts";
import { deleteOrphanedSecrets } from "./savedSecrets.ts";

const initializationStore = createStore<{ initialization: Promise<void> | null }>(() => ({
  initialization: null,
}));

async function runInitialization(services: Services): Promise<void> {
  provideServices(services);
  focusManager.setFocused(AppState.currentState !== "background");
  try {
    await loadStoredRecords();
    await deleteOrphanedSecrets();
  } catch (error) {
    initializationStore.setState({ initialization: null });
    throw error;
  }
}

/** Succeeds once per process. The screens and each background task call it before anything else. */
export function initializeApp(services: Services): Promise<void> {
  const initialization =
    initializationStore.getState().initialization ?? runInitialization(services);
  initializationStore.setState({ initialization });
  return initialization;
}
