import { program } from "commander";
import { readModelEnvironment, startDevelopmentCompanion } from "../companion/index.ts";
import { startFakeModel } from "../fake-model/index.ts";
import { startSimulator } from "../simulator/index.ts";
import { INTERACTIVE_OPTIONS, printSimulatorSummary } from "../simulator/terminal.ts";
import { startPreview } from "./preview.ts";

const SIMULATOR_PORT = 5001;
const COMPANION_PORT = 5443;
const PREVIEW_PORT = 8081;

interface RunningServer {
  close(): Promise<void>;
}

const runningServers: RunningServer[] = [];

function trackServer<Server extends RunningServer>(server: Server): Server {
  runningServers.push(server);
  return server;
}

async function stopServers(): Promise<void> {
  for (const server of runningServers.splice(0).reverse()) await server.close();
}

async function startServers(): Promise<void> {
  const simulator = trackServer(
    await startSimulator({ ...INTERACTIVE_OPTIONS, port: SIMULATOR_PORT }),
  );
  const configuredModel = readModelEnvironment();
  const modelEnvironment = configuredModel ?? trackServer(await startFakeModel()).environment;
  const companion = trackServer(
    await startDevelopmentCompanion({ simulator, modelEnvironment, port: COMPANION_PORT }),
  );
  const preview = trackServer(await startPreview({ port: PREVIEW_PORT }));

  console.log(`\nOpen ${preview.url} and add the simulator as a NAS. Ctrl-C stops everything.\n`);
  printSimulatorSummary(simulator);
  console.log(`Companion          ${companion.url}`);
  console.log(
    `Model              ${configuredModel?.MODEL_NAME ?? "scripted; set MODEL_* for a real one"}\n`,
  );
}

program
  .name("npm run dev")
  .description("Runs the app in a browser, against a simulated NAS.")
  .parse();

const startup = startServers().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
  return stopServers();
});
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
  process.on(signal, () => void startup.then(stopServers));
}
