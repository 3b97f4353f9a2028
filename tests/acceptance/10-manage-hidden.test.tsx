import { MEMBER_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { screen } from "@testing-library/react-native";
import { launchApp } from "../support/app.tsx";
import { pressTab } from "../support/interactions.ts";

test("More does not list Manage for a member", async () => {
  await launchApp({ account: MEMBER_ACCOUNT });

  await pressTab("更多");

  expect(await screen.findByText("设置")).toBeOnTheScreen();
  expect(screen.queryByText("管理")).not.toBeOnTheScreen();
});

test.each(["/manage", "/manage/log"])("a member's link to %s opens Overview", async (location) => {
  const { simulator } = await launchApp({ account: MEMBER_ACCOUNT, location });

  expect(await screen.findByText("在线")).toBeOnTheScreen();
  expect(simulator.requests.filter(({ api }) => /^SYNO\.(Core|Storage)\./.test(api))).toEqual([]);
});
