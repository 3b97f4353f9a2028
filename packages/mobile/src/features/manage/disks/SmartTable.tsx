import type { SmartAttribute } from "@homebay/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/ui/AppText.tsx";
import { ListGroup } from "../../../components/ui/ListGroup.tsx";
import { StatusTag } from "../../../components/ui/StatusTag.tsx";
import { RowsFallback } from "./RowsFallback.tsx";
import { getSmartConcern } from "./smartConcern.ts";
import { useSmartAttributes } from "./useDisks.ts";

const COLUMNS = [
  { field: "value", className: "min-w-9 text-right" },
  { field: "worst", className: "min-w-9 text-right" },
  { field: "threshold", className: "min-w-9 text-right" },
  { field: "raw", className: "w-20 text-right" },
] as const;

function HeaderRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="mx-4 flex-row gap-1">
      <AppText role="heading" variant="caption" tone="content-secondary" className="flex-1">
        {t("manage.smart.title")}
      </AppText>
      {COLUMNS.map(({ field, className }) => (
        <AppText
          key={field}
          aria-hidden
          variant="caption"
          tone="content-secondary"
          className={className}
        >
          {t(`manage.smart.columns.${field}`)}
        </AppText>
      ))}
    </View>
  );
}

function AttributeRow({ attribute }: { attribute: SmartAttribute }): ReactNode {
  const { t } = useTranslation();
  // By name, because vendors give the same ID different meanings.
  const labels: Partial<Record<string, string>> = t("manage.smart.names", { returnObjects: true });
  const concern = getSmartConcern(attribute);

  return (
    <View accessible className="mx-4 border-b border-divider py-2">
      <View className="flex-row items-baseline gap-1">
        <AppText variant="label" className="flex-1">
          {labels[attribute.name] ?? t("manage.smart.otherAttribute")}
        </AppText>
        {COLUMNS.map(({ field, className }) => (
          <AppText
            key={field}
            aria-label={`${t(`manage.smart.columns.${field}`)} ${attribute[field] ?? ""}`}
            variant="data"
            tone={concern ?? "content"}
            className={className}
          >
            {attribute[field] ?? "–"}
          </AppText>
        ))}
      </View>
      <View className="flex-row items-center gap-2">
        <AppText variant="data" tone="content-secondary" className="flex-1">
          {attribute.id} {attribute.name}
        </AppText>
        {concern && <StatusTag tone={concern} label={t(`manage.smart.concerns.${concern}`)} />}
      </View>
    </View>
  );
}

export function SmartTable({ devicePath }: { devicePath: string }): ReactNode {
  const { t } = useTranslation();
  const { data: attributes, error, refetch } = useSmartAttributes(devicePath);
  const rowCount = attributes?.length;

  return (
    <View className="gap-2">
      <HeaderRow />
      <ListGroup caption={rowCount ? t("manage.smart.caption") : undefined}>
        <RowsFallback
          rowCount={rowCount}
          emptyText={t("manage.smart.none")}
          error={error}
          onRetry={refetch}
        />
        {attributes?.map((attribute) => (
          <AttributeRow key={attribute.id} attribute={attribute} />
        ))}
      </ListGroup>
    </View>
  );
}
