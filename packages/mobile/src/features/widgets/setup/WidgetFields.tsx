import { xor } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/ui/AppText.tsx";
import { CheckMark } from "../../../components/ui/CheckMark.tsx";
import { ListGroup } from "../../../components/ui/ListGroup.tsx";
import { ListRow } from "../../../components/ui/ListRow.tsx";
import { SegmentedControl } from "../../../components/ui/SegmentedControl.tsx";
import { TouchTarget } from "../../../components/ui/TouchTarget.tsx";
import { WIDGET_SIZES } from "../../../services/widgets.ts";
import { useServers } from "../../../stores/servers.ts";
import { MAX_FIELD_COUNTS, resizeConfig, WIDGET_FIELDS } from "../widgetConfigs.ts";
import { WidgetPreview } from "../WidgetPreview.tsx";
import type { WidgetDraft } from "./useWidgetDraft.ts";

function GroupError({ message }: { message: string }): ReactNode {
  return (
    <AppText role="alert" variant="caption" tone="danger" className="px-4 pt-2">
      {message}
    </AppText>
  );
}

function FieldGroup({ config, setConfig }: WidgetDraft): ReactNode {
  const { t } = useTranslation();
  const { size, fields } = config;
  const limit = MAX_FIELD_COUNTS[size];

  return (
    <ListGroup title={t("widgets.setup.fieldsTitle", { limit })}>
      {WIDGET_FIELDS.map((field) => {
        const isChecked = fields.includes(field);
        return (
          <TouchTarget
            key={field}
            role="checkbox"
            aria-checked={isChecked}
            feedback="highlight"
            haptic="selection"
            disabled={!isChecked && fields.length >= limit}
            onPress={() => setConfig({ ...config, fields: xor(fields, [field]) })}
          >
            <ListRow
              leading={<CheckMark isChecked={isChecked} />}
              label={t(`widgets.setup.fields.${field}`)}
            />
          </TouchTarget>
        );
      })}
      {fields.length === 0 && <GroupError message={t("widgets.setup.fieldsRequired")} />}
    </ListGroup>
  );
}

function ServerGroup({ config, setConfig, server }: WidgetDraft): ReactNode {
  const { t } = useTranslation();
  const servers = useServers();

  return (
    <ListGroup title={t("widgets.setup.serverTitle")}>
      {servers.map(({ id, label }) => (
        <ListRow
          key={id}
          label={label}
          isSelected={id === config.serverId}
          onPress={() => setConfig({ ...config, serverId: id })}
        />
      ))}
      {!server && <GroupError message={t("widgets.setup.serverRequired")} />}
    </ListGroup>
  );
}

interface WidgetFieldsProps {
  draft: WidgetDraft;
  /** An Android widget keeps the size with which it was placed. */
  isSizeFixed: boolean;
}

/** The live preview and the choices that change it. */
export function WidgetFields({ draft, isSizeFixed }: WidgetFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { config, setConfig } = draft;

  return (
    <>
      <View className="gap-3 px-4">
        <View className="items-center rounded-card bg-inset p-4">
          <WidgetPreview config={config} />
        </View>
        {!isSizeFixed && (
          <SegmentedControl
            options={WIDGET_SIZES.map((value) => ({
              value,
              label: t(`widgets.setup.sizes.${value}`),
            }))}
            value={config.size}
            onChange={(size) => setConfig(resizeConfig(config, size))}
          />
        )}
      </View>
      <FieldGroup {...draft} />
      <ServerGroup {...draft} />
    </>
  );
}
