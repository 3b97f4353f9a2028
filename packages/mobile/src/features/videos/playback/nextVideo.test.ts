import { getBaseName, getFileType } from "@homebay/shared";
import { getNextVideo, getPlaybackOrder } from "./nextVideo.ts";

const createEntry = (path) => ({ path, name: getBaseName(path), type: getFileType(path) });
const VIDEOS = ["/a/第1集.mp4", "/a/第2集.mp4", "/a/第10集.mp4"].map(createEntry);

test("only videos play, in natural order", async () => {
  const names = ["第10集.mp4", "第2集.srt", "第1集.mp4", "._第3集.mp4", "第2集.mp4"];

  expect(await getPlaybackOrder(names.map((name) => createEntry(`/a/${name}`)))).toEqual(VIDEOS);
});

test("the videos of a directory stay together", async () => {
  const expectedVideos = ["/a/9.mp4", "/a/第二季/1.mp4", "/a/第二季/2.mp4", "/a/第十季/1.mp4"].map(
    createEntry,
  );

  expect(await getPlaybackOrder(expectedVideos.toReversed())).toEqual(expectedVideos);
});

test("episode 10 follows episode 2", () => {
  expect(getNextVideo(VIDEOS, "/a/第2集.mp4").name).toBe("第10集.mp4");
});

test("nothing follows the last video", () => {
  expect(getNextVideo(VIDEOS, "/a/第10集.mp4")).toBeNull();
});

test("nothing follows a video that left the directory", () => {
  expect(getNextVideo(VIDEOS, "/a/第5集.mp4")).toBeNull();
});
