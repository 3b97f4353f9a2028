import { useEffect } from "react";
import { AppState } from "react-native";
import { useConnectionStatus } from "../../stores/connectionStatus.ts";
import { getSnapshotRecord } from "../../stores/overviewSnapshot.ts";
import { getServers, useActiveServer, useServers } from "../../stores/servers.ts";
import { useSessionStore } from "../../stores/sessions.ts";
import { useRecord } from "../../stores/storedRecord.ts";
import { showErrorToast } from "../../stores/toast.ts";
import { syncWidgets } from "./syncWidgets.ts";
import { saveReachability } from "./widgetSource.ts";

function publishAppState(): void {
  Promise.all(getServers().map(saveReachability)).then(syncWidgets).catch(showErrorToast);
}

/** Passes what the open app knows to the widgets. */
export function useWidgetSync(): void {
  const servers = useServers();
  const sessions = useSessionStore((store) => store.sessions);
  const { id: serverId = "", account = "" } = useActiveServer() ?? {};
  const { state } = useConnectionStatus(serverId);
  // `pools` changes once a minute. The 5-second readings follow when the user leaves the app.
  const { pools } = useRecord(getSnapshotRecord({ serverId, account }));

  useEffect(() => publishAppState(), [servers, sessions, state, pools]);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", publishAppState);
    return () => subscription.remove();
  }, []);
}
