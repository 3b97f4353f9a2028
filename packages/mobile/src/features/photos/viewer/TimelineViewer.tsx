import { identity } from "es-toolkit";
import { type ReactNode, useEffect } from "react";
import { useRouteBaseUrl } from "../../../api/proxyRoutes.ts";
import { ErrorStrip } from "../../../components/ui/ErrorStrip.tsx";
import { PagingFooter } from "../../../components/ui/PagingFooter.tsx";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { useTimeline } from "../timeline/useTimeline.ts";
import { BackRedirect } from "./BackRedirect.tsx";
import { PhotoPager } from "./PhotoPager.tsx";
import { usePagerPosition } from "./usePagerPosition.ts";
import { setLastViewedPhotoId, type TimelineContent } from "./viewerContent.ts";

export function TimelineViewer({ source, jump, photoId }: TimelineContent): ReactNode {
  const session = useNasSession();
  const isSourceOpen = useRouteBaseUrl(source.origin.route) !== undefined;
  const timeline = useTimeline(source, jump, { isAutoFetchEnabled: false });
  const { loadOlderPage, loadNewerPage } = timeline;
  const photos = timeline.model?.photos ?? [];
  const ids = photos.map(({ id }) => id);
  const { index, pagerKey, isNearStart, isNearEnd, selectIndex } = usePagerPosition(ids, photoId);

  useEffect(() => {
    if (isNearEnd) loadOlderPage();
    if (isNearStart) loadNewerPage();
  }, [isNearEnd, isNearStart, loadNewerPage, loadOlderPage]);

  function handleIndexChange(nextIndex: number): void {
    selectIndex(nextIndex);
    setLastViewedPhotoId(session, ids[nextIndex]);
  }

  if (!isSourceOpen || index < 0) return <BackRedirect />;
  return (
    <PhotoPager
      key={pagerKey}
      items={photos}
      getPhoto={identity}
      origin={source.origin}
      index={index}
      onIndexChange={handleIndexChange}
      position={timeline.leadingCount + index + 1}
      total={String(timeline.totalCount)}
    >
      {index === 0 && <ErrorStrip isBanner error={timeline.error} onRetry={timeline.retryLoad} />}
      {index === photos.length - 1 && <PagingFooter query={timeline.pagedQuery} />}
    </PhotoPager>
  );
}
