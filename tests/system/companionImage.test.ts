/** Follows the Dockerfile without a Docker engine: each stage is a directory on this machine. */
import { execSync, spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { startFakeModel } from "@homebay/dev/fake-model/index.ts";
import { omitBy } from "es-toolkit";
import { createClient } from "../companion/support/client.ts";
import { registerCleanup } from "../support/cleanup.ts";
import { findFreePort } from "../support/host.ts";
import { startTestSimulator } from "../support/simulator.ts";
import { waitUntil } from "../support/waitUntil.ts";

const REPOSITORY_ROOT = path.resolve(__dirname, "../..");

const imageRoot = mkdtempSync(path.join(tmpdir(), "homebay-image-"));
const image = { stageRoot: "", workingDirectory: "", environment: {}, command: [] };

function readLines(relativePath) {
  const text = readFileSync(path.join(REPOSITORY_ROOT, relativePath), "utf8");
  return text.split("\n").filter((line) => line !== "" && !line.startsWith("#"));
}

function copyFiles(words) {
  const stageName = /^--from=(.+)/.exec(words[0])?.[1];
  const sourceRoot = stageName ? path.join(imageRoot, stageName) : REPOSITORY_ROOT;
  const ignoredPatterns = stageName ? [] : readLines(".dockerignore");
  const target = words.at(-1);
  for (const source of words.slice(stageName ? 1 : 0, -1)) {
    const targetPath = target.endsWith("/") ? target + path.basename(source) : target;
    cpSync(path.join(sourceRoot, source), path.join(image.workingDirectory, targetPath), {
      recursive: true,
      verbatimSymlinks: true,
      filter: (sourcePath) => !ignoredPatterns.includes(`**/${path.basename(sourcePath)}`),
    });
  }
}

function runCommand(words) {
  // This machine's own compiler, ffmpeg and poppler stand in for Alpine's packages.
  if (words[0] === "apk") return;
  // These variables of `npm run` would point npm back at the checkout.
  const env = omitBy(process.env, (_, name) => /^npm_(config_local_prefix|package_)/.test(name));
  execSync(words.join(" "), { cwd: image.workingDirectory, env, stdio: "pipe" });
}

const INSTRUCTIONS = {
  FROM: ([, , name = "final"]) => (image.stageRoot = path.join(imageRoot, name)),
  WORKDIR: ([directory]) => {
    image.workingDirectory = path.join(image.stageRoot, directory);
    mkdirSync(image.workingDirectory, { recursive: true });
  },
  COPY: copyFiles,
  RUN: runCommand,
  ENV: (pairs) =>
    Object.assign(image.environment, Object.fromEntries(pairs.map((pair) => pair.split("=")))),
  VOLUME: ([directory]) => mkdirSync(path.join(image.stageRoot, directory)),
  CMD: (words) => (image.command = JSON.parse(words.join(" "))),
};

function getSpawnArguments(variables) {
  const env = { PATH: process.env.PATH, ...image.environment, ...variables };
  return [image.command[0], image.command.slice(1), { cwd: image.workingDirectory, env }];
}

async function startContainer() {
  const simulator = await startTestSimulator({ withSamples: true });
  const model = await startFakeModel();
  const port = await findFreePort();
  const child = spawn(
    ...getSpawnArguments({
      ...model.environment,
      NAS_URL: `https://127.0.0.1:${simulator.port}`,
      MOUNT_ROOT: simulator.rootDirectory,
      DATA_DIRECTORY: path.join(simulator.rootDirectory, "data"),
      PORT: String(port),
    }),
  );
  child.stderr.pipe(process.stderr);
  const exit = once(child, "exit");
  registerCleanup(() => Promise.all([child.kill(), exit, model.close()]));
  const client = createClient(`http://127.0.0.1:${port}`, simulator.createSession("admin"));
  await waitUntil(() => client.get("/health").catch(() => null));
  return client;
}

beforeAll(() => {
  for (const line of readLines("packages/companion/Dockerfile")) {
    const [instruction, ...words] = line.split(" ");
    INSTRUCTIONS[instruction](words);
  }
  rmSync(path.join(imageRoot, "build"), { recursive: true });
});

afterAll(() => rmSync(imageRoot, { recursive: true }));

test("the image drafts a plan from the capture dates of videos", async () => {
  const client = await startContainer();

  expect(await client.sendAsk({ text: "把素材按月整理" })).toMatchObject({
    summary: { kind: "plan", count: 8 },
    notices: [],
  });
});

test("the image converts photos with ffmpeg", async () => {
  const client = await startContainer();
  await client.setPolicies({ "/photo/团子": { images: true } });

  const { notices } = await client.sendAsk({ text: "找有猫的照片" });

  expect(notices).toContainEqual({ code: "content_sent", kind: "image", count: 2 });
});

test("the image exits with the name of a missing variable", () => {
  const { status, stderr } = spawnSync(...getSpawnArguments({}));

  expect(status).toBe(1);
  expect(String(stderr)).toContain("NAS_URL: Required");
});

test.each(["esbuild", "tsx", "typescript", "react-native"])("the image lacks %s", (name) => {
  expect(existsSync(path.join(image.workingDirectory, "node_modules", name))).toBe(false);
});
