import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StackScreen } from "../../components/layout/StackScreen.tsx";
import { SegmentedControl } from "../../components/ui/SegmentedControl.tsx";
import { CompanionGate } from "../companion/index.ts";
import { PolicyTable } from "./PolicyTable.tsx";
import { TransferLog } from "./TransferLog.tsx";

const SECTIONS = ["rules", "log"] as const;

export function PrivacyScreen({
  initialSection,
}: {
  initialSection: (typeof SECTIONS)[number];
}): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState(initialSection);
  const options = SECTIONS.map((value) => ({ value, label: t(`privacy.sections.${value}`) }));

  return (
    <StackScreen title={t("navigation.more.privacy")}>
      <CompanionGate>
        <View className="px-4 py-3">
          <SegmentedControl options={options} value={section} onChange={setSection} />
        </View>
        {section === "rules" ? <PolicyTable /> : <TransferLog />}
      </CompanionGate>
    </StackScreen>
  );
}
