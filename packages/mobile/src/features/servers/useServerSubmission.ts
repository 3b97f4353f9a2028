import { formatOrigin } from "@homebay/shared";
import { useState } from "react";
import { findFingerprintToPin } from "../../api/certificate.ts";
import { useSingleMutation } from "../../hooks/useSingleMutation.ts";
import type { StoredServer } from "../../stores/servers.ts";
import { addServer, changeServerAddress, saveServerSettings } from "./serverActions.ts";
import type { ServerSettings } from "./serverForm.ts";

/** `pinnedCertSha256` is present once the user has trusted that certificate. */
type Submission = ServerSettings & { pinnedCertSha256?: string };

/** After `server_changed`, the screen below the form may no longer exist. */
export type FormOutcome = "settings_saved" | "server_changed";

interface ServerSubmission {
  submitSettings: (submission: Submission) => void;
  isPending: boolean;
  error: Error | null;
  /** What to submit again if the user trusts its certificate. */
  trustRequest: Required<Submission> | null;
  cancelTrustRequest: () => void;
}

/** Adds a server, or edits `server`. A new address is probed and may need the user's trust. */
export function useServerSubmission(
  server: StoredServer | undefined,
  onDone: (outcome: FormOutcome) => void,
): ServerSubmission {
  const [trustRequest, setTrustRequest] = useState<Required<Submission> | null>(null);

  async function processSubmission({ pinnedCertSha256, ...settings }: Submission): Promise<void> {
    setTrustRequest(null);
    if (server && formatOrigin(server) === formatOrigin(settings)) {
      await saveServerSettings(server, settings);
      onDone("settings_saved");
      return;
    }

    const fingerprintToPin = pinnedCertSha256 ? null : await findFingerprintToPin(settings);
    if (fingerprintToPin) {
      setTrustRequest({ ...settings, pinnedCertSha256: fingerprintToPin });
      return;
    }

    const trustedSettings = { ...settings, pinnedCertSha256: pinnedCertSha256 ?? null };
    await (server ? changeServerAddress(server, trustedSettings) : addServer(trustedSettings));
    onDone("server_changed");
  }

  const { mutate, isPending, error } = useSingleMutation({
    mutationFn: processSubmission,
    meta: { showsOwnError: true },
  });
  return {
    submitSettings: mutate,
    isPending,
    error,
    trustRequest,
    cancelTrustRequest: () => setTrustRequest(null),
  };
}
