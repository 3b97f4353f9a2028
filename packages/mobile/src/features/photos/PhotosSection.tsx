import type { ReactNode } from "react";
import { useSignedInServer } from "../../hooks/useNasSession.ts";
import { PhotoStationSection } from "./photo-station/PhotoStationSection.tsx";
import { useResultEntries } from "./results/photoResults.ts";
import { ResultsGrid } from "./results/ResultsGrid.tsx";
import { MomentsSection } from "./timeline/MomentsSection.tsx";

/** The photo half of the Media tab. */
export function PhotosSection(): ReactNode {
  const resultEntries = useResultEntries();
  const hasMoments = useSignedInServer().packages.photo;

  if (resultEntries) return <ResultsGrid entries={resultEntries} />;
  return hasMoments ? <MomentsSection /> : <PhotoStationSection />;
}
