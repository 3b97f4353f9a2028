import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { tv } from "tailwind-variants";
import { PullToRefresh } from "../ui/PullToRefresh.tsx";

const BOTTOM_PADDING = 24;

const getContentClasses = tv({ base: "grow gap-6 pt-4" });

interface ScrollContentProps extends PropsWithChildren {
  className?: string;
  onRefresh?: () => Promise<unknown>;
}

/** The scrolling body of a screen, clear of the home indicator. */
export function ScrollContent({ className, onRefresh, children }: ScrollContentProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <ScrollView
      contentContainerClassName={getContentClasses({ className })}
      contentContainerStyle={{ paddingBottom: insets.bottom + BOTTOM_PADDING }}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
    >
      {children}
    </ScrollView>
  );
}
