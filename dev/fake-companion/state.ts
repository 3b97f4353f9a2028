import {
  type AskResponse,
  COMPANION_API_VERSION,
  type Health,
  type PolicyList,
  type ResultPage,
  type TransferLogEntry,
} from "@homebay/shared/companion";
import { FakePlan, type FakePlanOptions } from "./fakePlan.ts";

/** Everything that the fake serves. Tests read and change it directly. */
export class FakeCompanionState {
  readonly health: Required<Health> = {
    apiVersion: COMPANION_API_VERSION,
    state: "ready",
    details: {
      index: {
        indexedShareCount: 5,
        shareCount: 5,
        indexedAt: new Date().toISOString(),
        fileCount: 48_213,
        skippedNameCount: 0,
      },
      unmountedShares: [],
      provider: { host: "models.example", modelName: "fake-model" },
      supportsVision: true,
    },
  };
  /** The files of each new file result. */
  resultPaths = ["/documents/合同.pdf", "/documents/发票.pdf"];
  /** Replaces fields of each new answer. With the state `pending`, it stays so until changed. */
  answerOverrides: Partial<AskResponse> = {};
  readonly asks = new Map<string, AskResponse>();
  /** Each holds all of its items. */
  readonly results = new Map<string, ResultPage>();
  readonly plans = new Map<string, FakePlan>();
  readonly expiredIds = new Set<string>();
  policies: PolicyList = { revision: 0, items: [] };
  transferLog: TransferLogEntry[] = [];

  addPlan(options: FakePlanOptions = {}): FakePlan {
    const plan = new FakePlan(options);
    this.plans.set(plan.id, plan);
    return plan;
  }

  expireResultsAndPlans(): void {
    for (const id of [...this.results.keys(), ...this.plans.keys()]) this.expiredIds.add(id);
  }
}
