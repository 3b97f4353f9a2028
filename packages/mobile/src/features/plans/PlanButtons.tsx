import type { Plan } from "@homebay/shared/companion";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../../components/ui/ActionButton.tsx";
import { useNasSession } from "../../hooks/useNasSession.ts";
import { openDirectoryInFiles } from "../files/index.ts";
import { findCommonDirectory } from "./steps/pathChanges.ts";
import { UndoPlanSheet } from "./UndoPlanSheet.tsx";
import { usePlanCommand } from "./usePlanCommand.ts";

interface PlanButtonProps {
  plan: Plan;
}

export function RunButton({ plan, disabled }: PlanButtonProps & { disabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = usePlanCommand(plan.id);
  const acknowledgedWarnings = plan.warnings.map(({ code }) => code);

  return (
    <ActionButton
      label={
        plan.state === "draft" ? t("plans.actions.run", plan.stepCounts) : t("plans.actions.resume")
      }
      className="flex-2"
      isPending={isPending}
      disabled={disabled}
      requiresConnection
      onPress={() => mutate({ action: "run", acknowledgedWarnings })}
    />
  );
}

export function DiscardButton({ plan }: PlanButtonProps): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = usePlanCommand(plan.id);

  return (
    <ActionButton
      label={t("plans.actions.discard")}
      variant="outline"
      className="flex-1 px-2"
      isPending={isPending}
      requiresConnection
      onPress={() => mutate({ action: "discard" })}
    />
  );
}

/** The companion finishes the current step first, which can take minutes for a large file. */
export function StopButton({ plan }: PlanButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isStopping, setIsStopping] = useState(false);
  const { mutate, isPending } = usePlanCommand(plan.id, () => setIsStopping(true));

  return (
    <ActionButton
      label={isStopping ? t("plans.actions.stopping") : t("plans.actions.stop")}
      variant="outline"
      className="flex-1 px-2"
      isPending={isPending && !isStopping}
      disabled={isStopping}
      requiresConnection
      onPress={() => mutate({ action: "cancel" })}
    />
  );
}

export function UndoButton({ plan }: PlanButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ActionButton
        label={
          plan.lastActivity === "undo" ? t("plans.actions.undoAgain") : t("plans.actions.undo")
        }
        variant="outline"
        className="flex-1 px-2"
        requiresConnection
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <UndoPlanSheet plan={plan} onClose={() => setIsConfirming(false)} />}
    </>
  );
}

/** Opens the directory that now holds the files of the plan's first page of steps. */
export function ShowInFilesButton({ plan }: PlanButtonProps): ReactNode {
  const { t } = useTranslation();
  const session = useNasSession();
  const paths = plan.steps.items.flatMap(
    ({ state, fromPath, toPath }) => (state === "done" ? toPath : fromPath) ?? [],
  );

  return (
    <ActionButton
      label={t("plans.actions.showInFiles")}
      className="flex-2"
      onPress={() => openDirectoryInFiles(session, findCommonDirectory(paths))}
    />
  );
}
