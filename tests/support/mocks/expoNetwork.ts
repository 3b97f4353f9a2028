const listeners = new Set<() => void>();

export function addNetworkStateListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function emitNetworkChange() {
  listeners.forEach((listener) => listener());
}
