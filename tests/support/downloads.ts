import { fillField, pressButton } from "./interactions.ts";

/** From the Downloads tab, through the Add sheet. */
export async function submitLinks(text: string) {
  await pressButton("添加");
  await fillField("下载链接", text);
  await pressButton("开始下载");
}
