import { create } from "zustand";
import { useNasSession } from "../../hooks/useNasSession.ts";
import type { NasSession } from "../../stores/sessions.ts";

interface SessionValue<Value> {
  useValue: () => Value | undefined;
  getValue: (session: NasSession) => Value | undefined;
  setValue: (session: NasSession, value: Value | undefined) => void;
}

/** Defines a value that each session holds in memory and that is dropped when the session ends. */
export function defineSessionValue<Value>(): SessionValue<Value> {
  const useStore = create<Partial<Record<string, Value>>>(() => ({}));
  const observedSignals = new WeakSet<AbortSignal>();

  function useValue(): Value | undefined {
    const { serverId } = useNasSession();
    return useStore((values) => values[serverId]);
  }

  function setValue({ serverId, signal }: NasSession, value: Value | undefined): void {
    if (signal.aborted) return;
    useStore.setState({ [serverId]: value });
    if (observedSignals.has(signal)) return;
    observedSignals.add(signal);
    signal.addEventListener("abort", () => useStore.setState({ [serverId]: undefined }));
  }

  return { useValue, getValue: ({ serverId }) => useStore.getState()[serverId], setValue };
}
