import { create } from "zustand";
import { useNasSession } from "../../hooks/useNasSession.ts";

const useDraftStore = create<Partial<Record<string, string>>>(() => ({}));

function saveDraft(key: string, text: string): void {
  useDraftStore.setState({ [key]: text });
}

/** The unsent text. It outlives the screen, which closes when a result opens in a tab. */
export function usePromptDraft(): [string, (text: string) => void] {
  const { serverId, account } = useNasSession();
  const key = `${serverId}/${account}`;
  const draft = useDraftStore((drafts) => drafts[key] ?? "");
  return [draft, (text) => saveDraft(key, text)];
}
