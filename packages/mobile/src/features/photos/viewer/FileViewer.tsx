import { convertFileToPhoto } from "@homebay/dsm/photos";
import { type ReactNode, useEffect } from "react";
import {
  loadNextPage,
  type PagedQuery,
  PagingFooter,
} from "../../../components/ui/PagingFooter.tsx";
import { useDirectoryListing } from "../../../hooks/useDirectoryListing.ts";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { BackRedirect } from "./BackRedirect.tsx";
import { PhotoPager } from "./PhotoPager.tsx";
import { usePagerPosition } from "./usePagerPosition.ts";
import type { DirectoryContent, FileContent } from "./viewerContent.ts";

export function FileViewer({
  entries,
  initialPath,
  paging,
}: FileContent & { paging?: PagedQuery }): ReactNode {
  const session = useNasSession();
  const paths = entries.map(({ path }) => path);
  const { index, pagerKey, isNearEnd, selectIndex } = usePagerPosition(paths, initialPath);

  useEffect(() => {
    if (paging && isNearEnd) loadNextPage(paging);
  }, [isNearEnd, paging]);

  if (index < 0) return <BackRedirect />;
  return (
    <PhotoPager
      key={pagerKey}
      items={entries}
      getPhoto={(entry) => convertFileToPhoto(session.client, entry)}
      origin={session}
      index={index}
      onIndexChange={selectIndex}
      position={index + 1}
      total={paging?.hasNextPage ? `${entries.length}+` : String(entries.length)}
    >
      {paging && index === entries.length - 1 && <PagingFooter query={paging} />}
    </PhotoPager>
  );
}

/** Continues into the pages of a directory that its list has not loaded yet. */
export function DirectoryViewer({
  entries,
  initialPath,
  directoryQuery,
}: DirectoryContent): ReactNode {
  const listing = useDirectoryListing(directoryQuery, false);
  const images = listing.entries?.filter(({ type }) => type === "image") ?? entries;
  return <FileViewer entries={images} initialPath={initialPath} paging={listing.paging} />;
}
