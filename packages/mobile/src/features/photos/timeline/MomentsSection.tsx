import { hasMomentsLibrary, type MomentsLibraryId } from "@homebay/dsm/photos";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FilterChip } from "../../../components/ui/FilterChip.tsx";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { createMomentsSource } from "../photoSource.ts";
import { LibraryTimeline } from "./LibraryTimeline.tsx";
import { useDayCounts } from "./useTimeline.ts";

const LIBRARY_IDS = ["personal", "shared"] as const;

/** Offers the shared library only when it has photos that the account may see. */
export function MomentsSection(): ReactNode {
  const { t } = useTranslation();
  const session = useNasSession();
  const [selectedId, setSelectedId] = useState<MomentsLibraryId>();
  const sources = {
    personal: createMomentsSource(session, "personal"),
    shared: createMomentsSource(session, "shared"),
  };
  const personalDays = useDayCounts(sources.personal);
  const sharedDays = useDayCounts(sources.shared, hasMomentsLibrary(session.client, "shared"));

  const hasSharedPhotos = Boolean(sharedDays.data?.length);
  // The personal library fails when the NAS has no home directories.
  const lacksPersonalPhotos = personalDays.isFetched && !personalDays.data?.length;
  const defaultId = lacksPersonalPhotos ? "shared" : "personal";
  const libraryId = hasSharedPhotos ? (selectedId ?? defaultId) : "personal";

  return (
    <LibraryTimeline
      key={libraryId}
      source={sources[libraryId]}
      emptyDescription={t("photos.empty.moments")}
    >
      {hasSharedPhotos &&
        LIBRARY_IDS.map((id) => (
          <FilterChip
            key={id}
            label={t(`photos.libraries.${id}`)}
            isSelected={id === libraryId}
            onPress={() => setSelectedId(id)}
          />
        ))}
    </LibraryTimeline>
  );
}
