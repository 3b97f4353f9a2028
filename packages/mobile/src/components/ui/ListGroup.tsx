import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./AppText.tsx";

interface ListGroupProps extends PropsWithChildren {
  title?: string;
  caption?: string;
}

/** Flat, ruled rows that span the screen. Each row draws the rule below itself. */
export function ListGroup({ title, caption, children }: ListGroupProps): ReactNode {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <AppText role="heading" variant="caption" tone="content-secondary" className="px-4">
          {title}
        </AppText>
      )}
      <View>
        <View className="mx-4 h-px bg-divider" />
        {children}
      </View>
      {caption !== undefined && (
        <AppText variant="caption" tone="content-secondary" className="px-4">
          {caption}
        </AppText>
      )}
    </View>
  );
}
