import { pressButton } from "../support/interactions.ts";

/** Picks `files` through the option of the "+" sheet that has `label`. */
export async function uploadThroughSheet(services, label: string, files) {
  services.pickers.setNextFiles(files);
  await pressButton("添加");
  await pressButton(label);
}
