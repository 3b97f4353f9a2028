import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { launchApp } from "./app.tsx";
import { pressButton } from "./interactions.ts";
import { writeNasFiles } from "./nasFiles.ts";

/** Writes `files` to a new NAS and opens the share `photo` in the Files tab. */
export async function launchInPhotoShare(files, { prepare = (_simulator) => {}, ...options } = {}) {
  const app = await launchApp({
    location: "/files",
    prepare: (simulator) => {
      writeNasFiles(simulator, files);
      prepare(simulator);
    },
    ...options,
  });
  await pressButton("photo");
  return app;
}

export async function longPressEntry(name: string) {
  const row = await screen.findByRole("button", { name });
  await act(async () => fireEvent(row, "longPress"));
}

/** Presses a button of the sheet titled `title`. The selection bar can have one of the same name. */
export async function answerQuestion(title: string, buttonName: string) {
  await screen.findByText(title);
  const button = screen.getAllByRole("button", { name: buttonName }).at(-1);
  await act(async () => fireEvent.press(button));
}

export function waitForTextRemoval(text: string | RegExp) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** The matching texts, in the order of the rendered tree. */
export function getTexts(pattern: RegExp): string[] {
  return screen.queryAllByText(pattern).map((element) => element.props.children);
}
