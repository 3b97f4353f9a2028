import type { Page } from "playwright-core";
import { clickButton, connectAndSignIn, fillField } from "./flows.ts";
import type { BrowserPhone } from "./session.ts";

/** From Welcome to Ask. */
export async function signInAndOpenAsk(phone: BrowserPhone, companionUrl: string) {
  await connectAndSignIn(phone, { companionUrl });
  await phone.page.getByRole("tab", { name: /^更多/ }).click();
  await clickButton(phone.page, /^助手/);
}

export async function sendPrompt(page: Page, text: string) {
  await fillField(page, "向助手提问", text);
  await clickButton(page, "发送");
}
