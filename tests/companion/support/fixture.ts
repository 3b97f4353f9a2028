import path from "node:path";
import { loadConfig, startCompanion } from "@homebay/companion";
import { connectToState } from "@homebay/companion/src/repositories/connections.ts";
import { developmentRuntime } from "@homebay/dev/companion/runtime.ts";
import { startFakeModel } from "@homebay/dev/fake-model/index.ts";
import { ADMIN_ACCOUNT, MEMBER_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { DEFAULT_SHARES, startSimulator } from "@homebay/dev/simulator/index.ts";
import { createClient } from "./client.ts";
import { createPlanCalls, createResponder, getToolResults } from "./modelScripts.ts";
import { removeAllFiles, writeFiles } from "./nasFiles.ts";

export const MOVE_START = { api: "SYNO.FileStation.CopyMove", method: "start" };
export const MOVE_STATUS = { api: "SYNO.FileStation.CopyMove", method: "status" };
export const RENAME = { api: "SYNO.FileStation.Rename", method: "rename" };
export const GET_INFO = { api: "SYNO.FileStation.List", method: "getinfo" };
export const LIST_SHARES = { api: "SYNO.FileStation.List", method: "list_share" };

export const dropRequest = () => ({ dropConnection: true });
export const dropResponse = async (_, runRealHandler) => {
  await runRealHandler();
  return { dropConnection: true };
};

const CLEAR_STATE_SQL = `
  DELETE FROM planOperations; DELETE FROM planSteps; DELETE FROM planDirectories; DELETE FROM plans;
  DELETE FROM asks; DELETE FROM results; DELETE FROM transferLog;
  UPDATE policyList SET revision = 0, policies = '[]'`;

/** The real companion in this process, with the simulator and the fake model. */
class CompanionFixture {
  simulator;
  model;
  config;
  companion;
  admin;
  member;
  logLines = [];
  runtime = { ...developmentRuntime, logStream: { write: (line) => this.logLines.push(line) } };
  overrideRemovers = [];

  async start({ simulatorOptions, mediaTools = developmentRuntime.mediaTools }) {
    this.runtime.mediaTools = mediaTools;
    this.simulator = await startSimulator(simulatorOptions);
    this.model = await startFakeModel();
    this.config = this.loadDefaultConfig();
    this.companion = await startCompanion(this.config, this.runtime);
  }

  loadDefaultConfig() {
    return loadConfig({
      ...this.model.environment,
      NAS_URL: `https://127.0.0.1:${this.simulator.port}`,
      MOUNT_ROOT: this.simulator.rootDirectory,
      DATA_DIRECTORY: path.join(this.simulator.rootDirectory, "data"),
      PORT: "0",
    });
  }

  signIn() {
    this.admin = createClient(this.companion.url, this.simulator.createSession(ADMIN_ACCOUNT));
    this.member = createClient(this.companion.url, this.simulator.createSession(MEMBER_ACCOUNT));
  }

  reset() {
    this.removeOverrides();
    removeAllFiles(this.simulator);
    for (const { name } of DEFAULT_SHARES) {
      this.simulator.updateShare(name, { rights: {}, deniedPaths: {}, readOnlyPaths: {} });
    }
    this.queryState((database) => database.exec(CLEAR_STATE_SQL));
    Object.assign(this.config, this.loadDefaultConfig());
    this.companion.indexer.markStale();
    this.model.setResponder(null);
    this.model.requests.length = 0;
    this.simulator.requests.length = 0;
  }

  async restart() {
    await this.companion.close();
    this.companion = await startCompanion(this.config, this.runtime);
    this.signIn();
  }

  async close() {
    await this.companion?.close();
    await Promise.all([this.model.close(), this.simulator.close()]);
  }

  /** The next ask indexes the files. */
  writeFiles(files) {
    writeFiles(this.simulator, files);
    this.companion.indexer.markStale();
  }

  hideFromMember(...nasPaths) {
    const shareName = nasPaths[0].split("/")[1];
    this.simulator.updateShare(shareName, { deniedPaths: { [MEMBER_ACCOUNT.name]: nasPaths } });
  }

  /** Lasts until the end of the test. */
  overrideResponse(filter, handler) {
    this.overrideRemovers.push(this.simulator.overrideResponse(filter, handler));
  }

  /** Lets `edit` change the `data` of each real response. */
  editResponses(filter, edit) {
    this.overrideResponse(filter, async (request, runRealHandler) => {
      const response = await runRealHandler();
      edit(response.data);
      return response;
    });
  }

  removeOverrides() {
    for (const removeOverride of this.overrideRemovers.splice(0)) removeOverride();
  }

  /** Runs the plan until `handler` stops it, and then lets the NAS work again. */
  async runWithFault(planId, filter, handler) {
    this.overrideResponse(filter, handler);
    await this.admin.runPlan(planId);
    this.removeOverrides();
  }

  getNasRequests({ api, method }) {
    return this.simulator.requests.filter(
      (request) => request.api === api && request.method === method,
    );
  }

  /** Uses a second connection, which sees committed rows only. */
  queryState(query) {
    const database = connectToState(this.config.dataDirectory);
    try {
      return query(database);
    } finally {
      database.close();
    }
  }

  /** Sends an ask for which the model makes `calls`. Adds what the tools returned to the answer. */
  async runTools(calls, { client = this.admin, conversationId, ...modelOptions } = {}) {
    this.model.setResponder(createResponder(calls, modelOptions));
    const answer = await client.sendAsk({ conversationId });
    return { ...answer, toolResults: getToolResults(this.model) };
  }

  async searchPaths(search = {}, client = this.admin) {
    const answer = await this.runTools([["search_files", search]], { client });
    expect(answer.toolResults).toMatchObject([{ result_id: "r1" }]);
    return client.getResultPaths(answer);
  }

  async draftPlan(rule, { search, client = this.admin } = {}) {
    const answer = await this.runTools(createPlanCalls(rule, search), { client });
    if (answer.resultRef?.kind !== "plan") throw new Error(`No plan: ${JSON.stringify(answer)}`);
    return client.get(`/plans/${answer.resultRef.ids[0]}`);
  }
}

/** One companion serves the whole test file. Each test starts with no files and no records. */
export function setUpCompanion(options = {}) {
  const fixture = new CompanionFixture();
  beforeAll(() => fixture.start(options));
  beforeEach(() => fixture.signIn());
  afterEach(() => {
    jest.restoreAllMocks();
    fixture.reset();
  });
  afterAll(() => fixture.close());
  return fixture;
}

/** Shifts `Date.now` for the rest of the test. The index worker keeps the real time. */
export function advanceClock(durationMs) {
  const getRealTime = () => new Date().getTime();
  jest.spyOn(Date, "now").mockImplementation(() => getRealTime() + durationMs);
}
