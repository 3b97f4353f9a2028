import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { launchApp } from "./app.tsx";
import { pressTab } from "./interactions.ts";

export async function launchPhotosTab(options) {
  const app = await launchApp({ location: "/media", ...options });
  await pressTab("照片");
  return app;
}

export function findTile(name: string) {
  return screen.findByLabelText(`照片 ${name}`);
}

export function getImages(container = screen.root) {
  return within(container).queryAllByTestId("expo-image", { includeHiddenElements: true });
}

export function getImageUris(container = screen.root) {
  return getImages(container).map(({ props }) => decodeURIComponent(props.source.uri));
}

/** Turns the viewer's page as a screen reader does. */
export async function turnViewerPage(actionName: "increment" | "decrement") {
  const position = await screen.findByLabelText(/^第 \d+ 项/);
  await act(async () =>
    fireEvent(position, "accessibilityAction", { nativeEvent: { actionName } }),
  );
}
