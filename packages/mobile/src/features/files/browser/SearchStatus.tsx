import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MessageStrip } from "../../../components/ui/MessageStrip.tsx";
import type { LocationListing } from "./useLocationListing.ts";

/** Says why the results of a search may not be complete. */
export function SearchStatus({ listing }: { listing: LocationListing }): ReactNode {
  const { t } = useTranslation();
  const { search, entries = [], error, refreshEntries } = listing;

  if (search?.isRunning) {
    return (
      <MessageStrip
        isBanner
        tone="info"
        message={t("files.search.running", { amount: entries.length })}
        action={{ label: t("files.search.stop"), onPress: search.stop }}
      />
    );
  }
  if (!search || error || search.extent === "complete") return null;
  if (search.extent === "truncated") {
    return <MessageStrip isBanner tone="warning" message={t("files.search.incomplete")} />;
  }
  return (
    <MessageStrip
      isBanner
      tone="warning"
      message={t("files.search.stopped")}
      action={{ label: t("files.search.restart"), onPress: () => void refreshEntries() }}
    />
  );
}
