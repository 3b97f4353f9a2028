import { readFileSync } from "node:fs";
import { build } from "esbuild";

const { dependencies } = JSON.parse(readFileSync("package.json", "utf8"));

await build({
  entryPoints: ["src/main.ts", "src/serverWorker.ts", "src/indexWorker.ts", "src/listingWorker.ts"],
  outdir: "dist",
  bundle: true,
  platform: "node",
  format: "esm",
  target: "node20",
  // Workspace packages are TypeScript source, so they are bundled. The image installs the others.
  external: Object.keys(dependencies).filter((name) => !name.startsWith("@homebay/")),
  logLevel: "info",
});
