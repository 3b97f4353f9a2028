// Runs in a process of its own, because Jest cannot change its time zone.
import { createSignedInClient, logInThroughProxy } from "@homebay/dev/nasClient.ts";
import { createNodeProxy } from "@homebay/dev/proxy/index.ts";
import { ADMIN_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { createMomentsLibrary } from "@homebay/dsm/photos";
import { formatDay, formatWeekday } from "@homebay/mobile/src/features/photos/photoFormat.ts";

async function printDayHeadings(originJson: string, day: string) {
  const proxy = createNodeProxy();
  const { name: account, password } = ADMIN_ACCOUNT;
  const login = await logInThroughProxy(proxy, JSON.parse(originJson), { account, password });
  const library = createMomentsLibrary(createSignedInClient(proxy, login), "personal");
  const { photos } = await library.listPhotos({ newestDay: day, oldestDay: day, offset: 0 }, 60);
  for (const photo of photos)
    console.log(formatDay(photo.day), formatWeekday(photo.day), photo.time);
  await proxy.close();
}

void printDayHeadings(process.argv[2], process.argv[3]);
