import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ArrowRightSLine from "react-native-remix-icon/src/icons/ArrowRightSLine";
import { AppText } from "../../components/ui/AppText.tsx";
import { ErrorStrip } from "../../components/ui/ErrorStrip.tsx";
import { LoadingPlaceholder } from "../../components/ui/LoadingPlaceholder.tsx";
import { ThemedIcon } from "../../components/ui/ThemedIcon.tsx";
import { TouchTarget } from "../../components/ui/TouchTarget.tsx";
import { useIsOffline } from "../../hooks/useIsOffline.ts";

interface OverviewCardProps extends PropsWithChildren {
  title: string;
  /** A count or reading after the title. */
  summary?: string;
  query: { error: Error | null; refetch: () => unknown };
  hasData: boolean;
  onPress: () => void;
  /** Controls below the card's own touch target. */
  footer?: ReactNode;
}

export function CardNote({ children }: PropsWithChildren): ReactNode {
  return (
    <AppText variant="label" tone="content-secondary" className="font-normal">
      {children}
    </AppText>
  );
}

function MissingData({ hasError }: { hasError: boolean }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (isOffline) return <CardNote>{t("common.connection.loadsWhenOnline")}</CardNote>;
  if (hasError) return null;
  return (
    <LoadingPlaceholder>
      <View className="h-5 w-2/5 rounded-tag bg-inset" />
      <View className="mt-3 h-4 rounded-tag bg-inset" />
    </LoadingPlaceholder>
  );
}

/** A card that loads and fails on its own, and opens its tab. */
export function OverviewCard({
  title,
  summary,
  query,
  hasData,
  onPress,
  footer,
  children,
}: OverviewCardProps): ReactNode {
  return (
    <View className="overflow-hidden rounded-card border border-divider bg-surface">
      <TouchTarget feedback="highlight" className="gap-3 p-4" onPress={onPress}>
        <View className="flex-row items-center gap-2">
          <AppText variant="heading" className="flex-1">
            {title}
          </AppText>
          <AppText variant="data" tone="content-secondary">
            {summary}
          </AppText>
          <ThemedIcon icon={ArrowRightSLine} />
        </View>
        {hasData ? children : <MissingData hasError={query.error !== null} />}
      </TouchTarget>
      {footer}
      <ErrorStrip isBanner error={query.error} onRetry={query.refetch} />
    </View>
  );
}
