import { type ReactNode, useState } from "react";
import { TransferSheet } from "./TransferSheet.tsx";
import { TraySummary } from "./TraySummary.tsx";
import { useHasTransfers } from "./useTransfers.ts";

/** A summary bar for the bottom edge of a screen, which opens the list of transfers. */
export function TransferTray(): ReactNode {
  const hasTransfers = useHasTransfers();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      {hasTransfers && <TraySummary onExpand={() => setIsExpanded(true)} />}
      {isExpanded && <TransferSheet onClose={() => setIsExpanded(false)} />}
    </>
  );
}
