// Runs inside an empty network namespace, so no datagram leaves it. Prints what it observed as JSON.
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { copyFileSync } from "node:fs";
import { networkInterfaces } from "node:os";
import { setTimeout } from "node:timers/promises";
import { searchSsdp } from "@homebay/dev/proxy/index.ts";
import { resolveDlnaReceivers } from "@homebay/mobile/src/features/casting/dlna/discovery.ts";
import {
  createSsdpSearch,
  SSDP_MULTICAST_ADDRESS,
} from "@homebay/mobile/src/features/casting/dlna/ssdp.ts";
import { startCast } from "../../casting/startCast.ts";
import { startNasRelay } from "../../support/nasRelay.ts";
import { waitUntil } from "../../support/waitUntil.ts";

const LAN_ADDRESS = "192.0.2.1";
const EPISODE_PATH = "/video/电视剧/山海之间/第1集.mp4";
const MARKUP_PATH = "/video/猫 & <鼠>.mp4";
const MAX_SEARCH_COUNT = 20;

/** gmediarender rejects the loopback interface. */
async function createLan() {
  if (Object.keys(networkInterfaces()).length > 0)
    throw new Error("Run this under `unshare --net`");
  for (const command of [
    "link set lo up",
    "link add cast0 type veth peer name cast1",
    `addr add ${LAN_ADDRESS}/24 dev cast0`,
    "link set cast0 up",
    "link set cast1 up",
    "route add 239.0.0.0/8 dev cast0",
  ]) {
    execFileSync("ip", command.split(" "));
  }
  // gmediarender also binds the IPv6 link-local address, which is tentative for up to 2 s.
  await setTimeout(2_500);
}

async function startRenderer() {
  const flags =
    "-I cast0 -f TestRenderer --gstout-audiosink=fakeaudiosink --gstout-videosink=fakevideosink";
  const renderer = spawn("gmediarender", flags.split(" "), {
    stdio: "ignore",
    env: { PATH: process.env.PATH },
  });
  await once(renderer, "spawn");
  return renderer;
}

async function findReceivers(nas, host) {
  for (let searchCount = 0; searchCount < MAX_SEARCH_COUNT; searchCount += 1) {
    const receivers = await resolveDlnaReceivers(
      await searchSsdp(createSsdpSearch(host, 1)),
      nas.openRendererRoute,
    );
    if (receivers.length > 0) return receivers;
  }
  throw new Error(`No renderer answered ${MAX_SEARCH_COUNT} searches sent to ${host}`);
}

async function observeCast(nas, receiver) {
  const observer = await receiver.connect();
  const cast = await startCast({
    nas,
    receiver,
    paths: [EPISODE_PATH, MARKUP_PATH],
    startSec: 120,
  });

  await waitUntil(() => cast.progress.positionSec > 120);
  const resumed = await observer.getStatus();

  await cast.session.setPlaying(false);
  const paused = await observer.getStatus();

  await cast.session.setPlaying(true);
  await cast.session.seek(30);
  await waitUntil(() => cast.progress.positionSec > 30);
  const afterSeek = await observer.getStatus();

  await cast.session.seek(cast.progress.durationSec - 4);
  await waitUntil(() => cast.progress.path === MARKUP_PATH && cast.progress.positionSec > 0);
  const nextProgress = cast.progress;

  await cast.session.stop();
  return { resumed, paused, afterSeek, nextProgress, stopped: await observer.getStatus() };
}

async function runScenario() {
  await createLan();
  const nas = await startNasRelay({ withSamples: true }, { lanAddress: LAN_ADDRESS });
  copyFileSync(nas.simulator.getLocalPath(EPISODE_PATH), nas.simulator.getLocalPath(MARKUP_PATH));
  const renderer = await startRenderer();
  try {
    const multicastReceivers = await findReceivers(nas, SSDP_MULTICAST_ADDRESS);
    const unicastReceivers = await findReceivers(nas, LAN_ADDRESS);
    return {
      multicastNames: multicastReceivers.map((receiver) => receiver.name),
      unicastNames: unicastReceivers.map((receiver) => receiver.name),
      ...(await observeCast(nas, multicastReceivers[0])),
    };
  } finally {
    renderer.kill("SIGKILL");
    await nas.close();
  }
}

runScenario().then((report) => console.log(JSON.stringify(report)));
