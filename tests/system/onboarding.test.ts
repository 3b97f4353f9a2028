import { clickButton, clickTab, connectAndSignIn, waitForText } from "../support/browser/flows.ts";
import { startBrowserSession } from "../support/browser/session.ts";
import { registerCleanup } from "../support/cleanup.ts";

test("a newcomer adds the NAS, trusts it, signs in, reads Overview and browses files", async () => {
  const session = await startBrowserSession();
  registerCleanup(session.close);
  const phone = await session.openPhone();
  const { page } = phone;

  await connectAndSignIn(phone);
  await waitForText(page, "4.8 TB / 7.2 TB");
  await clickTab(page, "文件");
  await clickButton(page, /^video/);
  await clickButton(page, /^素材/);
  await waitForText(page, "DJI_0412.mp4");

  expect(phone.pageErrors).toEqual([]);
});
