import { hasDsmErrorCode } from "@homebay/dsm";
import {
  type InfiniteData,
  MutationCache,
  QueryClient,
  type QueryKey,
} from "@tanstack/react-query";
import { playHaptic } from "../lib/haptics.ts";
import { showErrorToast } from "../stores/toast.ts";

declare module "@tanstack/react-query" {
  interface Register {
    mutationMeta: {
      /** The screen renders the mutation's error, so no toast is shown. */
      showsOwnError?: boolean;
    };
  }
}

const STALE_TIME_MS = 30_000;

/** Every query key starts with the server ID and the account. */
export const queryClient = new QueryClient({
  defaultOptions: {
    // A LAN without internet access is online, and the DSM client decides what is safe to retry.
    queries: { networkMode: "always", retry: false, staleTime: STALE_TIME_MS },
    mutations: { networkMode: "always", gcTime: 0 },
  },
  mutationCache: new MutationCache({
    onSuccess: () => playHaptic("success"),
    onError: (error, _variables, _result, mutation) => {
      if (hasDsmErrorCode(error, "cancelled", "session_expired")) return;
      playHaptic("error");
      if (!mutation.meta?.showsOwnError) showErrorToast(error);
    },
  }),
});

/** Call it before refetching an infinite query, which would otherwise request every loaded page. */
export function dropLaterPages(queryKey: QueryKey): void {
  queryClient.setQueryData<InfiniteData<unknown>>(
    queryKey,
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
  );
}
