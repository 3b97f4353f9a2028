import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import Dashboard3Line from "react-native-remix-icon/src/icons/Dashboard3Line";
import Download2Line from "react-native-remix-icon/src/icons/Download2Line";
import FilmLine from "react-native-remix-icon/src/icons/FilmLine";
import Folder3Line from "react-native-remix-icon/src/icons/Folder3Line";
import MoreLine from "react-native-remix-icon/src/icons/MoreLine";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { tv } from "tailwind-variants";
import { ConnectionBanner } from "../../components/layout/ConnectionBanner.tsx";
import { AppText } from "../../components/ui/AppText.tsx";
import { ThemedIcon } from "../../components/ui/ThemedIcon.tsx";
import { TouchTarget } from "../../components/ui/TouchTarget.tsx";
import { useSignedInServer } from "../../hooks/useNasSession.ts";
import { useHasRunningDownloads } from "../downloads/index.ts";
import { usePackageUpdateCount } from "../manage/index.ts";
import { ServerSwitcher } from "../servers/index.ts";

export const TAB_NAMES = ["overview", "files", "media", "downloads", "more"] as const;
type TabName = (typeof TAB_NAMES)[number];

const TAB_ICONS = {
  overview: Dashboard3Line,
  files: Folder3Line,
  media: FilmLine,
  downloads: Download2Line,
  more: MoreLine,
};
const TAB_WIDTH = 44;
const ACTIVE_TAB_WIDTH = 72;
const RESIZE_DURATION_MS = 150;
/** The pill has a fixed width. */
const MAX_LABEL_SCALE = 1.2;

const getPillClasses = tv({
  base: "h-9 flex-row items-center justify-center gap-1 overflow-hidden rounded-full",
  variants: { isActive: { true: "bg-accent/12" } },
});

interface TabButtonProps {
  name: TabName;
  isActive: boolean;
  /** Shown as a dot, and read by screen readers. */
  notice: string | undefined;
  onPress: () => void;
}

function TabButton({ name, isActive, notice, onPress }: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const label = t(`navigation.tabs.${name}`);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(isActive ? ACTIVE_TAB_WIDTH : TAB_WIDTH, { duration: RESIZE_DURATION_MS }),
  }));

  return (
    <TouchTarget
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      accessibilityHint={notice}
      haptic="selection"
      className="h-11 justify-center"
      onPress={onPress}
    >
      <Animated.View style={widthStyle}>
        <View className={getPillClasses({ isActive })}>
          <ThemedIcon
            icon={TAB_ICONS[name]}
            color={isActive ? "accent-content" : "content-secondary"}
          />
          {isActive && (
            <AppText
              variant="label"
              tone="accent-content"
              numberOfLines={1}
              ellipsizeMode="clip"
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {label}
            </AppText>
          )}
        </View>
      </Animated.View>
      {notice !== undefined && !isActive && (
        <View className="absolute top-2 right-2 size-1.5 rounded-full bg-accent-graphic" />
      )}
    </TouchTarget>
  );
}

interface TopTabBarProps {
  activeName: string | undefined;
  onSelect: (name: TabName) => void;
}

export function TopTabBar({ activeName, onSelect }: TopTabBarProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const server = useSignedInServer();
  const hasRunningDownloads = useHasRunningDownloads();
  const updateCount = usePackageUpdateCount();
  const notices: Partial<Record<TabName, string>> = {
    downloads: hasRunningDownloads ? t("navigation.runningDownloads") : undefined,
    more: updateCount > 0 ? t("navigation.packageUpdates", { updateCount }) : undefined,
  };

  return (
    <View className="bg-canvas" style={{ paddingTop: insets.top }}>
      <View className="h-13 flex-row items-center justify-between border-b border-divider pr-1 pl-4">
        <ServerSwitcher server={server} />
        <View role="tablist" className="flex-row">
          {TAB_NAMES.map((name) => (
            <TabButton
              key={name}
              name={name}
              isActive={name === activeName}
              notice={notices[name]}
              onPress={() => onSelect(name)}
            />
          ))}
        </View>
      </View>
      <ConnectionBanner />
    </View>
  );
}
