import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusTag } from "../../components/ui/StatusTag.tsx";
import type { TintTone } from "../../theme/colors.ts";
import type { DisplayState } from "./planState.ts";

const STATE_TONES: Record<DisplayState, TintTone> = {
  draft: "accent-content",
  running: "info",
  undoing: "info",
  done: "success",
  partially_done: "warning",
  partially_undone: "warning",
  undone: "content-secondary",
  discarded: "content-secondary",
  expired: "content-secondary",
};

export function PlanStateTag({ state }: { state: DisplayState }): ReactNode {
  const { t } = useTranslation();
  return <StatusTag label={t(`plans.states.${state}`)} tone={STATE_TONES[state]} />;
}
