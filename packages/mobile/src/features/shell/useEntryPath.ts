import { useConnectionStatus } from "../../stores/connectionStatus.ts";
import { useActiveServer } from "../../stores/servers.ts";
import { useOptionalSession } from "../../stores/sessions.ts";

/** The first screen for the active server's state. The other three are closed to navigation. */
export function useEntryPath(): "/welcome" | "/certificate-changed" | "/sign-in" | "/overview" {
  const server = useActiveServer();
  const session = useOptionalSession(server?.id);
  const { state } = useConnectionStatus(server?.id);

  if (!server) return "/welcome";
  if (state === "blocked") return "/certificate-changed";
  return session ? "/overview" : "/sign-in";
}
