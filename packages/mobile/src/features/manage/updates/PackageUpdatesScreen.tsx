import { hasDsmErrorCode } from "@homebay/dsm";
import type { PackageUpdate } from "@homebay/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Box3Line from "react-native-remix-icon/src/icons/Box3Line";
import CheckboxCircleLine from "react-native-remix-icon/src/icons/CheckboxCircleLine";
import CloudOffLine from "react-native-remix-icon/src/icons/CloudOffLine";
import { ScrollContent } from "../../../components/layout/ScrollContent.tsx";
import { StackScreen } from "../../../components/layout/StackScreen.tsx";
import { ActionButton, type ActionButtonProps } from "../../../components/ui/ActionButton.tsx";
import { EmptyPlaceholder } from "../../../components/ui/EmptyPlaceholder.tsx";
import { ListGroup } from "../../../components/ui/ListGroup.tsx";
import { ListRow } from "../../../components/ui/ListRow.tsx";
import { MessageStrip } from "../../../components/ui/MessageStrip.tsx";
import { QueryFallback } from "../../../components/ui/QueryFallback.tsx";
import { StatusTag } from "../../../components/ui/StatusTag.tsx";
import { getErrorMessage } from "../../../lib/errorMessage.ts";
import { i18n } from "../../../locales/i18n.ts";
import { usePackageUpdates } from "./usePackageUpdates.ts";

/** DSM has no error of its own for a catalog that it cannot download. */
function describeCheckFailure(error: Error): string {
  const isCatalogFailure = hasDsmErrorCode(error, "unknown", "timeout", "invalid_response");
  return isCatalogFailure
    ? i18n.t("manage.updates.checkFailedDescription")
    : getErrorMessage(error);
}

function UpdateGroup({ updates }: { updates: PackageUpdate[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup
      title={t("navigation.packageUpdates", { updateCount: updates.length })}
      caption={t("manage.updates.howToInstall")}
    >
      {updates.map(({ id, name, installedVersion, availableVersion, isSecurityUpdate }) => (
        <ListRow
          key={id}
          icon={Box3Line}
          label={name}
          description={`${installedVersion} → ${availableVersion}`}
          trailing={
            isSecurityUpdate && <StatusTag tone="danger" label={t("manage.updates.security")} />
          }
        />
      ))}
    </ListGroup>
  );
}

function PackageUpdates(): ReactNode {
  const { t } = useTranslation();
  const { data: updates, error, isFetching, refetch } = usePackageUpdates();
  const checkAction: ActionButtonProps = {
    label: t("manage.updates.checkAgain"),
    isPending: isFetching,
    requiresConnection: true,
    onPress: () => void refetch(),
  };

  if (updates && updates.length > 0) {
    return (
      <>
        {error && <MessageStrip isBanner tone="warning" message={t("manage.updates.outdated")} />}
        <ScrollContent onRefresh={refetch}>
          <UpdateGroup updates={updates} />
          <ActionButton variant="outline" className="mx-4" {...checkAction} />
        </ScrollContent>
      </>
    );
  }
  if (error) {
    return (
      <EmptyPlaceholder
        icon={CloudOffLine}
        title={t("manage.updates.checkFailed")}
        description={describeCheckFailure(error)}
        action={checkAction}
      />
    );
  }
  if (!updates) return <QueryFallback error={null} onRetry={refetch} />;
  return (
    <EmptyPlaceholder
      icon={CheckboxCircleLine}
      title={t("manage.updates.upToDate")}
      description={t("manage.updates.scope")}
      action={checkAction}
    />
  );
}

export function PackageUpdatesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("manage.updates.title")}>
      <PackageUpdates />
    </StackScreen>
  );
}
