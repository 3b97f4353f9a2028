import { i18n } from "../../../locales/i18n.ts";
import { getServices } from "../../../services/services.ts";
import { showToast } from "../../../stores/toast.ts";
import { syncWidgets } from "../syncWidgets.ts";
import {
  deleteWidgetConfig,
  savePendingConfig,
  saveWidgetConfig,
  type WidgetConfig,
} from "../widgetConfigs.ts";

export async function configureWidget(widgetId: string, config: WidgetConfig): Promise<void> {
  await saveWidgetConfig(widgetId, config);
  await syncWidgets();
}

/** The next widget of `config.size` takes `config`, whether the launcher or the user adds it. */
export async function addWidget(config: WidgetConfig): Promise<void> {
  const { widgetHost } = getServices();
  await savePendingConfig(config, await widgetHost.listTargets());
  const isRequested = await widgetHost.requestPlacement?.(config.size);
  if (!isRequested) showToast(i18n.t("widgets.setup.addManually"), "info");
}

export async function clearWidget(widgetId: string): Promise<void> {
  await deleteWidgetConfig(widgetId);
  await syncWidgets();
  showToast(i18n.t("widgets.setup.cleared"), "success");
}
