import { compareFileNames } from "@homebay/shared";
import type { DirectorySharePolicy, PolicyList } from "@homebay/shared/companion";
import { hashKey, useMutation, useQuery, type UseQueryOptions } from "@tanstack/react-query";
import { without } from "es-toolkit";
import { useState } from "react";
import { hasCompanionErrorCode } from "../../api/companion/errors.ts";
import { getPolicies, replacePolicies } from "../../api/companion/privacy.ts";
import { getCompanionQueryKey } from "../../api/companion/queryKeys.ts";
import { queryClient } from "../../api/queryClient.ts";
import { useNasSession } from "../../hooks/useNasSession.ts";
import { UserFacingError } from "../../lib/errorMessage.ts";
import { i18n } from "../../locales/i18n.ts";
import type { NasSession } from "../../stores/sessions.ts";
import { defineAccountRecord, useRecord, writeRecord } from "../../stores/storedRecord.ts";
import { useCompanion } from "../companion/index.ts";
import { applyPolicyEdit, type PolicyEdit } from "./policyEdits.ts";

export type SaveState = "saving" | "saved" | null;

interface Policies {
  /** Sorted by path, with the edits that are still being saved. */
  policies: DirectorySharePolicy[] | undefined;
  /** False while only the phone's copy is shown, or the companion is disconnected. */
  isEditable: boolean;
  editPolicies: (edit: PolicyEdit) => void;
  saveState: SaveState;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** For display without a connection. Only the companion's own list decides what is sent. */
const getPolicyCacheRecord = defineAccountRecord<DirectorySharePolicy[] | null>({
  key: "policies",
  version: 1,
  defaultValue: null,
});

function cachePolicies(session: NasSession, policyList: PolicyList): PolicyList {
  void writeRecord(getPolicyCacheRecord(session), policyList.items);
  return policyList;
}

function getPolicyQueryOptions(session: NasSession): UseQueryOptions<PolicyList> {
  return {
    queryKey: getCompanionQueryKey(session, "policies"),
    queryFn: async ({ signal }) => cachePolicies(session, await getPolicies(session, signal)),
  };
}

function toSaveError(error: unknown): unknown {
  if (hasCompanionErrorCode(error, "invalid_state"))
    return new UserFacingError(i18n.t("privacy.rules.stale"));
  if (hasCompanionErrorCode(error, "invalid_request"))
    return new UserFacingError(i18n.t("privacy.rules.rejected"));
  return error;
}

/** Sends the revision that the screen shows, so that a change made elsewhere is never overwritten. */
async function savePolicyEdit(session: NasSession, edit: PolicyEdit): Promise<void> {
  const options = getPolicyQueryOptions(session);
  const { queryKey } = options;
  try {
    const { revision, items } = await queryClient.query({ ...options, staleTime: Infinity });
    const savedList = await replacePolicies(session, {
      revision,
      items: applyPolicyEdit(items, edit),
    });
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, cachePolicies(session, savedList));
  } catch (error) {
    await queryClient.invalidateQueries({ queryKey });
    throw toSaveError(error);
  }
}

export function usePolicies(): Policies {
  const session = useNasSession();
  const { state, canQuery } = useCompanion();
  const cachedPolicies = useRecord(getPolicyCacheRecord(session));
  const options = getPolicyQueryOptions(session);
  const { data, error, refetch } = useQuery({ ...options, enabled: canQuery, staleTime: 0 });
  // A native switch snaps back unless the very next render has its new value.
  const [pendingEdits, setPendingEdits] = useState<PolicyEdit[]>([]);

  // The scope saves quick toggles one after another, each on the revision of the one before.
  const { mutate, isSuccess } = useMutation({
    scope: { id: hashKey(options.queryKey) },
    mutationFn: (edit: PolicyEdit) => savePolicyEdit(session, edit),
    onSettled: (_result, _error, edit) => setPendingEdits((edits) => without(edits, edit)),
  });

  function editPolicies(edit: PolicyEdit): void {
    setPendingEdits((edits) => [...edits, edit]);
    mutate(edit);
  }

  const savedPolicies = data?.items ?? cachedPolicies ?? undefined;
  const policies = savedPolicies && pendingEdits.reduce(applyPolicyEdit, savedPolicies);
  const settledState = isSuccess ? "saved" : null;
  return {
    policies:
      policies && [...policies].sort((a, b) => compareFileNames(a.directoryPath, b.directoryPath)),
    isEditable: data !== undefined && state === "connected",
    editPolicies,
    saveState: pendingEdits.length > 0 ? "saving" : settledState,
    error,
    refetch,
  };
}
