import { existsSync, readFileSync } from "node:fs";
import { join, resolve } from "node:path";

import { DEFAULT_ACCOUNTS } from "@homebay/dev/simulator/accounts.ts";

const OUTPUT_DIRECTORY = resolve(__dirname, "../../packages/mobile/dist");
const MAX_BUNDLE_BYTES = 8_000_000;
const HERMES_MAGIC = "c61fbc03c103191f";

function readBundle(platform) {
  const metadataPath = join(OUTPUT_DIRECTORY, "metadata.json");
  if (!existsSync(metadataPath)) {
    throw new Error(`${metadataPath} does not exist. Run \`npm run build\` first.`);
  }
  const { fileMetadata } = JSON.parse(readFileSync(metadataPath, "utf8"));
  const bundlePath = join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  return {
    bytecode: readFileSync(bundlePath),
    // Paths from the repository root, such as /packages/mobile/index.tsx.
    sources: JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")).sources,
  };
}

describe.each(["android", "ios"])("the %s bundle", (platform) => {
  let bundle;

  beforeAll(() => {
    bundle = readBundle(platform);
  });

  test("is Hermes bytecode", () => {
    expect(bundle.bytecode.toString("hex", 0, 8)).toBe(HERMES_MAGIC);
  });

  test("is smaller than 8 MB", () => {
    expect(bundle.bytecode.length).toBeLessThan(MAX_BUNDLE_BYTES);
  });

  test("contains the production entry point", () => {
    expect(bundle.sources).toContain("/packages/mobile/index.tsx");
  });

  test.each(["/dev/", "/tests/", "/bench/"])("contains nothing from %s", (directory) => {
    expect(bundle.sources.filter((path) => path.startsWith(directory))).toEqual([]);
  });

  test("contains nothing from react-native-web", () => {
    expect(bundle.sources.filter((path) => path.includes("/react-native-web/"))).toEqual([]);
  });

  test("stores string literals verbatim, so a search for a password would find it", () => {
    expect(bundle.bytecode.includes("SYNO.API.Auth")).toBe(true);
  });

  test.each(DEFAULT_ACCOUNTS)("does not contain the test password of $name", ({ password }) => {
    expect(bundle.bytecode.includes(password)).toBe(false);
  });
});
