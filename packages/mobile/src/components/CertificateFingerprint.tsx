import { chunk } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./ui/AppText.tsx";

const BYTES_PER_ROW = 8;

function formatFingerprint(sha256: string): string {
  const bytes = sha256.toUpperCase().match(/../g) ?? [];
  return chunk(bytes, BYTES_PER_ROW)
    .map((row) => row.join(" "))
    .join("\n");
}

export function CertificateFingerprint({
  label,
  sha256,
}: {
  label: string;
  sha256: string;
}): ReactNode {
  return (
    <View className="gap-1">
      <AppText variant="caption" tone="content-secondary">
        {label}
      </AppText>
      <View className="items-center rounded-control bg-inset p-3">
        <AppText selectable variant="data" className="text-[15px] leading-[24px]">
          {formatFingerprint(sha256)}
        </AppText>
      </View>
    </View>
  );
}
