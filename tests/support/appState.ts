import { act } from "@testing-library/react-native";
import { AppState } from "react-native";

const listeners = new Set<(state: string) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

export async function setAppState(state: "active" | "inactive" | "background") {
  AppState.currentState = state;
  await act(async () => listeners.forEach((listener) => listener(state)));
}
