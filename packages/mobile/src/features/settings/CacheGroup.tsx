import { formatBytes } from "@homebay/shared";
import { useQuery } from "@tanstack/react-query";
import { sum } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListGroup } from "../../components/ui/ListGroup.tsx";
import { ListRow } from "../../components/ui/ListRow.tsx";
import { Spinner } from "../../components/ui/Spinner.tsx";
import { useNasSession } from "../../hooks/useNasSession.ts";
import { useSingleMutation } from "../../hooks/useSingleMutation.ts";
import { clearImageCache } from "../../lib/imageCache.ts";
import { getServices } from "../../services/services.ts";
import { showToast } from "../../stores/toast.ts";
import { deleteExportedFiles, getExportedFilesSize } from "../transfers/index.ts";

async function getCacheSize(): Promise<number> {
  return sum(await Promise.all([getServices().getImageCacheSize(), getExportedFilesSize()]));
}

/** Leaves the rest of the cache directory, which can hold a file that was just picked for upload. */
async function clearCache(): Promise<void> {
  await Promise.all([clearImageCache(), deleteExportedFiles()]);
}

export function CacheGroup(): ReactNode {
  const { t } = useTranslation();
  const { serverId, account } = useNasSession();
  const sizeQuery = useQuery({
    queryKey: [serverId, account, "cacheSize"],
    queryFn: getCacheSize,
    gcTime: 0,
  });
  const clearing = useSingleMutation({
    mutationFn: clearCache,
    onSuccess: async () => {
      await sizeQuery.refetch();
      showToast(t("settings.cache.cleared"));
    },
  });

  return (
    <ListGroup title={t("settings.cache.title")} caption={t("settings.cache.caption")}>
      <ListRow
        label={t("settings.cache.clear")}
        tone="accent-content"
        value={sizeQuery.isSuccess ? formatBytes(sizeQuery.data) : undefined}
        trailing={(sizeQuery.isLoading || clearing.isPending) && <Spinner />}
        disabled={clearing.isPending}
        onPress={clearing.mutate}
      />
    </ListGroup>
  );
}
