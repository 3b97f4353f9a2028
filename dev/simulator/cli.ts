import { statSync } from "node:fs";
import path from "node:path";
import { Command, InvalidArgumentError } from "commander";
import { uniqBy } from "es-toolkit";
import { startSimulator } from "./simulator.ts";
import { INTERACTIVE_OPTIONS, printSimulatorSummary } from "./terminal.ts";
import { DEFAULT_SHARES, type ShareOptions } from "./volume/shares.ts";

/** `npm run dev` runs its own simulator on 5001. */
const DEFAULT_PORT = 5002;
const MAX_PORT = 65_535;

interface CliOptions {
  host: string;
  port: number;
  share?: ShareOptions[];
}

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > MAX_PORT) {
    throw new InvalidArgumentError(`Expected an integer from 0 to ${MAX_PORT}.`);
  }
  return Number(text);
}

function appendShare(text: string, shares: ShareOptions[] = []): ShareOptions[] {
  const [, name, directoryText] = /^([^=/]+)=(.+)$/.exec(text) ?? [];
  if (!name || !directoryText)
    throw new InvalidArgumentError("Expected NAME=DIR, with no slash in NAME.");
  if (["home", ".", ".."].includes(name))
    throw new InvalidArgumentError(`The name "${name}" is reserved.`);
  if (shares.some((share) => share.name.toLowerCase() === name.toLowerCase())) {
    throw new InvalidArgumentError(`The name "${name}" is given twice.`);
  }
  // npm runs scripts in the repository root, and passes the caller's directory as INIT_CWD.
  const directory = path.resolve(process.env.INIT_CWD ?? ".", directoryText);
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new InvalidArgumentError(`${directory} is not a directory.`);
  }
  return [...shares, { name, directory }];
}

async function runSimulator({ host, port, share = [] }: CliOptions): Promise<void> {
  const simulator = await startSimulator({
    host,
    port,
    shares: uniqBy([...share, ...DEFAULT_SHARES], ({ name }) => name.toLowerCase()),
    ...INTERACTIVE_OPTIONS,
  });
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => void simulator.close());
  printSimulatorSummary(simulator);
}

const program = new Command("npm run simulator --")
  .description("Runs the DSM 6.2 simulator with its sample files.")
  .option("--host <host>", "address to listen on", "127.0.0.1")
  .option("--port <port>", "HTTPS port; 0 selects a free one", parsePort, DEFAULT_PORT)
  .option("--share <NAME=DIR>", "serve DIR, writable, as the share NAME (repeatable)", appendShare)
  .action(runSimulator);

program.parseAsync().catch((error: unknown) => program.error(String(error)));
