import { openPlayer } from "@homebay/mobile/src/features/videos/index.ts";
import { findSession } from "@homebay/mobile/src/stores/sessions.ts";
import { act, screen, waitFor } from "@testing-library/react-native";
import { launchApp } from "./app.tsx";
import { pressButton, pressControl } from "./interactions.ts";
import { findPlayer } from "./mocks/expoVideo.tsx";
import { writeNasFiles } from "./nasFiles.ts";
import { SAMPLE_HLS_DIRECTORY, writeVideoFiles } from "./videoLibrary.ts";

/** Opens the app on a NAS that has indexed `videos` and also holds `files`. */
export function launchWithVideos(
  videos,
  { files = {}, location = "/media", ...simulatorOptions } = {},
) {
  const indexedVideos = videos.map((video) => ({
    hlsDirectory: SAMPLE_HLS_DIRECTORY,
    durationSec: 20,
    ...video,
  }));
  return launchApp({
    location,
    simulatorOptions: { videoStation: { videos: indexedVideos }, ...simulatorOptions },
    prepare(simulator) {
      writeVideoFiles(
        simulator,
        videos.map((video) => video.nasPath),
      );
      writeNasFiles(simulator, files);
    },
  });
}

/** Opens the Player as Files does. */
export async function openVideo({ server }, path: string) {
  await act(async () => openPlayer(findSession(server.id), path));
}

export function waitForPlayer(expectedState) {
  return waitFor(() => expect(findPlayer()).toMatchObject(expectedState));
}

/** Like `launchWithVideos`, and waits until the first video plays. More is the cheapest tab. */
export async function launchPlayer(videos, options = {}) {
  const app = await launchWithVideos(videos, { location: "/more", ...options });
  await openVideo(app, videos[0].nasPath);
  await waitForPlayer({ playing: true });
  return app;
}

export function advancePlayerTo(positionSec: number) {
  return act(async () => findPlayer().advanceTo(positionSec));
}

export function playToEnd() {
  return act(async () => findPlayer().playToEnd());
}

/** Shows the controls first: on a slow machine they can have hidden since the last step. */
export async function pressPlayerControl(name: string, role = "button") {
  if (screen.queryByLabelText("显示控制栏")) await pressButton("显示控制栏");
  await pressControl(role, name);
}

export async function choosePlayerOption(sheetName: string, choiceName: string | RegExp) {
  await pressPlayerControl(sheetName);
  await pressControl("radio", choiceName);
}
