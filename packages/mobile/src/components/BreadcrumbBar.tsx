import { getParentPath, ROOT_PATH } from "@homebay/shared";
import { Fragment, type PropsWithChildren, type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import ArrowLeftSLine from "react-native-remix-icon/src/icons/ArrowLeftSLine";
import { formatEntryName } from "../lib/entryName.ts";
import { AppText } from "./ui/AppText.tsx";
import { IconAction } from "./ui/IconAction.tsx";
import { TouchTarget } from "./ui/TouchTarget.tsx";

function getAncestorPaths(path: string): string[] {
  if (path === ROOT_PATH) return [];
  const parentPath = getParentPath(path);
  return [...getAncestorPaths(parentPath), parentPath];
}

interface BreadcrumbBarProps extends PropsWithChildren {
  path: string;
  onOpen: (path: string) => void;
  onOpenParent: () => void;
}

/** The path, scrolled to its end. The children follow it at the right edge. */
export function BreadcrumbBar({
  path,
  onOpen,
  onOpenParent,
  children,
}: BreadcrumbBarProps): ReactNode {
  const { t } = useTranslation();
  const scrollView = useRef<ScrollView>(null);

  return (
    <View className="min-h-11 flex-row items-center pr-4 pl-1">
      {path === ROOT_PATH ? (
        <View className="w-3" />
      ) : (
        <IconAction icon={ArrowLeftSLine} label={t("files.openParent")} onPress={onOpenParent} />
      )}
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="items-center gap-1.5"
        onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
      >
        {getAncestorPaths(path).map((ancestorPath) => (
          <Fragment key={ancestorPath}>
            <TouchTarget
              role="link"
              className="min-h-11 min-w-11 items-center justify-center"
              onPress={() => onOpen(ancestorPath)}
            >
              <AppText variant="data" tone="accent-content">
                {formatEntryName(ancestorPath)}
              </AppText>
            </TouchTarget>
            <AppText aria-hidden variant="data" tone="content-secondary">
              /
            </AppText>
          </Fragment>
        ))}
        <AppText role="heading" variant="data" className="font-medium">
          {formatEntryName(path)}
        </AppText>
      </ScrollView>
      {children}
    </View>
  );
}
