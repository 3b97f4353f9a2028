import { MEMBER_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { createFailure } from "@homebay/dev/simulator/index.ts";
import {
  clickButton,
  clickTab,
  connectAndSignIn,
  waitForText,
} from "../../support/browser/flows.ts";
import type { SceneContext } from "../scene.ts";

async function captureAdminOverview({ openPhone, saveScreenshots }: SceneContext) {
  const phone = await openPhone();
  const { page, simulator } = phone;
  const restoreStorage = simulator.overrideResponse({ method: "load_info" }, () =>
    createFailure(117),
  );
  await connectAndSignIn(phone);
  await waitForText(page, "错误代码 117");
  await saveScreenshots(page, "overview-error");

  restoreStorage();
  await clickButton(page, "重试");
  await waitForText(page, "存储池 1");
  await saveScreenshots(page, "overview");

  await clickTab(page, "更多");
  await saveScreenshots(page, "more");
  await clickButton(page, /切换 NAS/);
  await saveScreenshots(page, "server-sheet");
  await clickButton(page, "关闭");

  await clickTab(page, "概览");
  await simulator.stopListening();
  await waitForText(page, "暂时只能查看");
  await saveScreenshots(page, "overview-offline");
}

async function captureDegradedPool({ openPhone, saveScreenshots }: SceneContext) {
  const phone = await openPhone();
  phone.simulator.overrideResponse({ api: "SYNO.Core.Share" }, () => createFailure(117));
  phone.simulator.overrideResponse({ method: "load_info" }, async (_, runRealHandler) => {
    const response = await runRealHandler();
    response.data.storagePools[0].status = "degrade";
    return response;
  });
  await connectAndSignIn(phone);
  await waitForText(phone.page, "已降级");
  await saveScreenshots(phone.page, "overview-degraded");
}

async function captureMemberOverview({ openPhone, saveScreenshots }: SceneContext) {
  const phone = await openPhone();
  await connectAndSignIn(phone, { account: MEMBER_ACCOUNT, label: "爸爸妈妈家客厅里的那台 NAS" });
  await waitForText(phone.page, "大小计算于");
  await saveScreenshots(phone.page, "overview-member");
}

export default async function captureOverview(context: SceneContext) {
  await captureAdminOverview(context);
  await captureDegradedPool(context);
  await captureMemberOverview(context);
}
