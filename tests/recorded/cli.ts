import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";
import { program } from "commander";

function runRecordedTests(directory: string) {
  const recordingsDirectory = path.resolve(process.env.INIT_CWD ?? ".", directory);
  if (!existsSync(path.join(recordingsDirectory, "recorded"))) {
    program.error(`${recordingsDirectory} has no "recorded" directory`);
  }
  const { status } = spawnSync(
    process.execPath,
    [require.resolve("jest/bin/jest"), "--config", path.join(__dirname, "jest.config.js")],
    { env: { ...process.env, RECORDINGS_DIRECTORY: recordingsDirectory }, stdio: "inherit" },
  );
  process.exitCode = status ?? 1;
}

program
  .name("npm run test:recorded --")
  .description("Checks the DSM client against responses that were recorded from real devices.")
  .argument("<directory>", "the parent of recorded/ and recorded-media/")
  .action(runRecordedTests)
  .parse();
