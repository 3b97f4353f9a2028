import type { PolicyList } from "@homebay/shared/companion";
import type { StateDatabase } from "./stateDatabase.ts";

/** Here each `directoryPath` is a real path. */
export async function getPolicyList(state: StateDatabase): Promise<PolicyList> {
  const row = await state.selectFrom("policyList").selectAll().executeTakeFirstOrThrow();
  return { revision: row.revision, items: JSON.parse(row.policies) as PolicyList["items"] };
}

/** Returns false, and changes nothing, when `revision` is not the current one. */
export async function replacePolicyList(
  state: StateDatabase,
  { revision, items }: PolicyList,
): Promise<boolean> {
  const result = await state
    .updateTable("policyList")
    .set({ revision: revision + 1, policies: JSON.stringify(items) })
    .where("revision", "=", revision)
    .executeTakeFirstOrThrow();
  return result.numUpdatedRows === 1n;
}
