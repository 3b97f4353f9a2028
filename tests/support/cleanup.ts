const cleanupActions: (() => unknown)[] = [];

afterEach(async () => {
  for (const runCleanup of cleanupActions.splice(0).reverse()) await runCleanup();
});

/** Runs `action` after the current test. Later actions run first. */
export function registerCleanup(action: () => unknown) {
  cleanupActions.push(action);
}
