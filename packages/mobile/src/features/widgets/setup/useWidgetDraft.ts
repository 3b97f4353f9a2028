import { useState } from "react";
import type { WidgetTarget } from "../../../services/widgets.ts";
import { type StoredServer, useActiveServer, useServers } from "../../../stores/servers.ts";
import { resizeConfig, useWidgetConfig, type WidgetConfig } from "../widgetConfigs.ts";

export interface WidgetDraft {
  config: WidgetConfig;
  setConfig: (config: WidgetConfig) => void;
  /** Undefined when the configured server was removed. */
  server: StoredServer | undefined;
  isValid: boolean;
}

/** The unsaved choices for `target`, or for a widget that is not placed yet. */
export function useWidgetDraft(target: WidgetTarget | undefined): WidgetDraft {
  const [editedConfig, setConfig] = useState<WidgetConfig>();
  const savedConfig = useWidgetConfig(target?.widgetId);
  const serverId = useActiveServer()?.id ?? "";
  const defaultConfig = resizeConfig(
    { size: "large", serverId, fields: ["storage", "online", "tasks"] },
    target?.size ?? "large",
  );
  const config = editedConfig ?? savedConfig ?? defaultConfig;
  const server = useServers().find(({ id }) => id === config.serverId);

  return { config, setConfig, server, isValid: server !== undefined && config.fields.length > 0 };
}
