import { getBaseName } from "@homebay/shared";
import type { DirectorySharePolicy } from "@homebay/shared/companion";
import { memo, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/ui/AppText.tsx";
import { ToggleSwitch } from "../../components/ui/ToggleSwitch.tsx";
import { TouchTarget } from "../../components/ui/TouchTarget.tsx";
import { i18n } from "../../locales/i18n.ts";
import { appliesToSubdirectories, POLICY_FLAGS, type PolicyEdit } from "./policyEdits.ts";
import type { SaveState } from "./usePolicies.ts";

/** Wide enough for the widest system switch. */
function FlagCell({ children }: PropsWithChildren): ReactNode {
  return <View className="w-16 flex-row items-center justify-center">{children}</View>;
}

export function PolicyTableHeader({ saveState }: { saveState: SaveState }): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="mx-4 flex-row gap-0.5 border-b border-divider pb-2">
      <AppText variant="caption" tone="content-secondary">
        {t("privacy.rules.directory")}
      </AppText>
      <AppText
        aria-live="polite"
        variant="caption"
        tone={saveState === "saved" ? "success" : "content-secondary"}
        className="ml-2 flex-1"
      >
        {saveState && t(`privacy.rules.${saveState}`)}
      </AppText>
      {POLICY_FLAGS.map(({ kind }) => (
        <FlagCell key={kind}>
          <AppText variant="caption" tone="content-secondary">
            {t(`files.types.${kind}`)}
          </AppText>
        </FlagCell>
      ))}
    </View>
  );
}

function formatInheritance(policy: DirectorySharePolicy, ancestorPath: string | undefined): string {
  if (!appliesToSubdirectories(policy)) return i18n.t("privacy.rules.notInherited");
  if (ancestorPath) return i18n.t("privacy.rules.overrides", { name: getBaseName(ancestorPath) });
  return i18n.t("privacy.rules.appliesToSubdirectories");
}

interface PolicyRowProps {
  policy: DirectorySharePolicy;
  /** The directory of the policy that this one overrides. */
  ancestorPath: string | undefined;
  disabled: boolean;
  onEdit: (edit: PolicyEdit) => void;
  onRemove: (directoryPath: string) => void;
}

export const PolicyRow = memo(function PolicyRow({
  policy,
  ancestorPath,
  disabled,
  onEdit,
  onRemove,
}: PolicyRowProps): ReactNode {
  const { t } = useTranslation();
  const { directoryPath } = policy;

  return (
    <View className="mx-4 border-b border-divider pt-2">
      <View className="min-h-11 flex-row items-center gap-0.5">
        <AppText variant="data" className="flex-1 text-[15px] leading-[22px] font-medium">
          {directoryPath}
        </AppText>
        {POLICY_FLAGS.map(({ flag, kind }) => (
          <FlagCell key={flag}>
            <ToggleSwitch
              label={t("privacy.rules.toggle", {
                path: directoryPath,
                kind: t(`files.types.${kind}`),
              })}
              value={policy[flag]}
              disabled={disabled}
              onChange={(isAllowed) => onEdit({ action: "toggle", directoryPath, flag, isAllowed })}
            />
          </FlagCell>
        ))}
      </View>
      <View className="flex-row items-center gap-2">
        <AppText variant="caption" tone="content-secondary" className="flex-1 py-2">
          {formatInheritance(policy, ancestorPath)}
        </AppText>
        <TouchTarget
          aria-label={t("privacy.removal.actionFor", { path: directoryPath })}
          className="min-h-11 min-w-16 items-center justify-center"
          disabled={disabled}
          onPress={() => onRemove(directoryPath)}
        >
          <AppText variant="caption" tone="accent-content" className="font-medium">
            {t("privacy.removal.action")}
          </AppText>
        </TouchTarget>
      </View>
    </View>
  );
});
