import { type ReactNode, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useThemeColor } from "../../theme/colors.ts";

interface PullToRefreshProps extends Omit<RefreshControlProps, "refreshing" | "onRefresh"> {
  onRefresh: () => Promise<unknown>;
}

/** A `refreshControl` that spins only for the user's pull, not for polling. */
export function PullToRefresh({ onRefresh, ...controlProps }: PullToRefreshProps): ReactNode {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const spinnerColor = useThemeColor("accent-graphic");
  const backgroundColor = useThemeColor("surface");

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  // On Android, the scroll view passes its style and itself as the children.
  return (
    <RefreshControl
      {...controlProps}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={spinnerColor}
      colors={[spinnerColor]}
      progressBackgroundColor={backgroundColor}
    />
  );
}
