import { ADMIN_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { restartApp } from "../support/app.tsx";
import { pressButton, pressTab, submitSignInForm } from "../support/interactions.ts";
import {
  advancePlayerTo,
  launchWithVideos,
  pressPlayerControl,
  waitForPlayer,
} from "../support/player.ts";

test("a video that was stopped at 2:00 starts there again, also after a restart", async () => {
  const { services } = await launchWithVideos([{ nasPath: "/video/生日.mp4" }]);
  await pressButton(/生日/);
  await waitForPlayer({ currentTime: 0, playing: true });
  await advancePlayerTo(120);
  await pressPlayerControl("返回");

  await restartApp(services);
  await submitSignInForm(ADMIN_ACCOUNT);
  await pressTab("媒体");
  await pressButton(/看到 02:00 · video/);

  await waitForPlayer({ content: "/video/生日.mp4", currentTime: 120, playing: true });
});
