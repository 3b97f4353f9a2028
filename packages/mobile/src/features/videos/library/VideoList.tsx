import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PullToRefresh } from "../../../components/ui/PullToRefresh.tsx";

const BOTTOM_PADDING = 16;

type VideoListProps<Item> = Omit<FlashListProps<Item>, "onRefresh"> & {
  onRefresh: () => Promise<unknown>;
};

export function VideoList<Item>({ onRefresh, ...listProps }: VideoListProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      contentContainerStyle={{ paddingBottom: insets.bottom + BOTTOM_PADDING }}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      // Otherwise "continue watching" would appear above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}
