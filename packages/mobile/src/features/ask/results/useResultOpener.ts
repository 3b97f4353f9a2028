import type { FileEntry } from "@homebay/shared";
import { useNavigation } from "expo-router";
import { useTranslation } from "react-i18next";
import { getCompanionQueryKey } from "../../../api/companion/queryKeys.ts";
import { listResultFiles } from "../../../api/companion/results.ts";
import { queryClient } from "../../../api/queryClient.ts";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { type SingleMutation, useSingleMutation } from "../../../hooks/useSingleMutation.ts";
import { UserFacingError } from "../../../lib/errorMessage.ts";
import type { NasSession } from "../../../stores/sessions.ts";
import { showToast } from "../../../stores/toast.ts";

export interface ResultHandle {
  resultId: string;
  /** At the time of the answer. */
  itemCount: number;
}

type OpenEntries = (session: NasSession, entries: FileEntry[]) => void;

/** Loads the files of a result as they are now, and passes them to the function given to `mutate`. */
export function useResultOpener({
  resultId,
  itemCount,
}: ResultHandle): SingleMutation<OpenEntries> {
  const { t } = useTranslation();
  const session = useNasSession();
  const navigation = useNavigation();

  async function openResult(openEntries: OpenEntries): Promise<void> {
    const entries = await listResultFiles(session, resultId, itemCount);
    if (entries.length === 0) throw new UserFacingError(t("ask.results.moved"));
    // A large result takes a while, and the user may have gone elsewhere.
    if (!navigation.isFocused()) return;
    openEntries(session, entries);
    const fileCount = itemCount - entries.length;
    if (fileCount > 0) showToast(t("ask.results.someMoved", { fileCount }), "info");
  }

  return useSingleMutation({
    mutationFn: openResult,
    // The card then shows that its result has expired or moved.
    onError: () =>
      queryClient.invalidateQueries({
        queryKey: getCompanionQueryKey(session, "results", resultId),
      }),
  });
}
