import { screen } from "@testing-library/react-native";
import { launchApp, SERVER_LABEL } from "../support/app.tsx";
import { fillField, pressButton } from "../support/interactions.ts";
import { findRequests } from "../support/simulator.ts";

async function typeRebootLabel(text) {
  await pressButton("重新启动");
  await fillField(`输入“${SERVER_LABEL}”以确认`, text);
}

test("a wrong label leaves the reboot button disabled", async () => {
  await launchApp({ location: "/manage" });

  await typeRebootLabel("客厅 NAS");

  expect(screen.getByRole("button", { name: "立即重新启动" })).toBeDisabled();
});

test("the right label reboots the NAS and ends the session", async () => {
  const { simulator } = await launchApp({ location: "/manage" });

  await typeRebootLabel(SERVER_LABEL);
  await pressButton("立即重新启动");

  expect(await screen.findByText(/NAS 正在重新启动/)).toBeOnTheScreen();
  expect(findRequests(simulator, "SYNO.Core.System", "reboot")).toHaveLength(1);
});
