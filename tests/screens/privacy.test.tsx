import { randomUUID } from "node:crypto";
import { FakeCompanionError } from "@homebay/dev/fake-companion/index.ts";
import { MEMBER_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { screen, waitFor } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { restartAndOpen, startFakeServers } from "../support/companionApp.ts";
import { pressButton, setSwitch } from "../support/interactions.ts";
import { scrollToRow } from "../support/scrolling.ts";

const PHOTO_POLICY = { directoryPath: "/photo", images: true, documents: false, videos: false };
const IMAGES_SWITCH = "允许发送 /photo 中的图片";
const VIDEOS_SWITCH = "允许发送 /photo 中的视频";

let companion, openApp;

beforeEach(async () => {
  ({ companion, openApp } = await startFakeServers());
  companion.state.policies.items = [PHOTO_POLICY];
});

function waitForSwitchValue(label, value) {
  return waitFor(() => expect(screen.getByLabelText(label)).toHaveProp("value", value));
}

test("toggles in quick succession are all saved", async () => {
  await openApp("/privacy");

  await setSwitch(VIDEOS_SWITCH, true);
  await setSwitch(IMAGES_SWITCH, false);

  await waitFor(() =>
    expect(companion.state.policies.items).toEqual([
      { ...PHOTO_POLICY, images: false, videos: true },
    ]),
  );
});

test("a stale revision saves nothing, says so and shows the current policies", async () => {
  await openApp("/privacy");
  await waitForSwitchValue(IMAGES_SWITCH, true);
  const currentPolicies = { revision: 1, items: [{ ...PHOTO_POLICY, images: false }] };
  companion.state.policies = currentPolicies;

  await setSwitch(VIDEOS_SWITCH, true);

  await screen.findByText(/^规则刚在别处被修改，这次更改没有保存/);
  await waitForSwitchValue(VIDEOS_SWITCH, false);
  await waitForSwitchValue(IMAGES_SWITCH, false);
  expect(companion.state.policies).toBe(currentPolicies);
});

test("a switch that could not be turned off shows as on again", async () => {
  companion.overrides.set("PUT /policies", () =>
    Promise.reject(new FakeCompanionError("internal_error")),
  );
  await openApp("/privacy");

  await setSwitch(IMAGES_SWITCH, false);

  await screen.findByText(/^容器内部出错/);
  await waitForSwitchValue(IMAGES_SWITCH, true);
});

test("removing an exception first says what will be allowed", async () => {
  companion.state.policies.items.push({
    ...PHOTO_POLICY,
    directoryPath: "/photo/证件",
    images: false,
  });
  await openApp("/privacy");

  await pressButton("移除 /photo/证件 的规则");
  await screen.findByText(/^移除后将沿用 \/photo 的规则，允许发送图片的内容/);
  await pressButton("确认移除");

  await waitFor(() => expect(companion.state.policies.items).toEqual([PHOTO_POLICY]));
});

test("until the companion answers, the stored policies are shown read-only", async () => {
  const services = await openApp("/privacy");
  await waitForSwitchValue(IMAGES_SWITCH, true);
  companion.overrides.set("GET /health", () => new Promise(() => {}));

  await restartAndOpen(services, "隐私规则");

  expect(await screen.findByLabelText(IMAGES_SWITCH)).toHaveProp("disabled", true);
});

test("the Transfer Log loads its next page at its end", async () => {
  companion.state.transferLog = range(60).map((index) => ({
    id: randomUUID(),
    time: new Date().toISOString(),
    account: "小林",
    filePath: `/photo/${index}.jpg`,
    kind: "image",
    bytes: 20_480,
    destination: "model provider",
  }));
  await openApp("/privacy?section=log");
  await screen.findByText("0.jpg");

  await scrollToRow("0.jpg", 45);

  expect(await screen.findByText("52.jpg")).toBeOnTheScreen();
});

test("a household member cannot open Privacy Rules by its link", async () => {
  await openApp("/privacy", MEMBER_ACCOUNT);

  await screen.findByRole("tab", { name: "概览" });
  expect(companion.requests).toEqual([]);
});
