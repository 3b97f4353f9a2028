import type { LibraryItem } from "@homebay/dsm/video-station";
import { router } from "expo-router";
import { create } from "zustand";
import type { NasSession } from "../../../stores/sessions.ts";

export interface OpenedShow {
  session: NasSession;
  libraryId: number;
  show: LibraryItem;
}

const useShowStore = create<{ opened: OpenedShow | null }>(() => ({ opened: null }));

export function openShow(opened: OpenedShow): void {
  useShowStore.setState({ opened });
  router.navigate("/show");
}

export function useOpenedShow(session: NasSession): OpenedShow | null {
  return useShowStore(({ opened }) => (opened?.session === session ? opened : null));
}
