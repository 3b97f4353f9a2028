import { delay } from "es-toolkit";

const SLICE_DURATION_MS = 15;
const MAX_SYNCHRONOUS_SORT_LENGTH = 2_000;

/** Like `Array.prototype.map`, but yields to the event loop so that the UI stays responsive. */
export async function mapInTimeSlices<Item, Result>(
  items: readonly Item[],
  convertItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  // The first slice also yields, so that it does not extend the caller's own work.
  let sliceEndMs = 0;
  for (const item of items) {
    if (Date.now() >= sliceEndMs) {
      await delay(0);
      sliceEndMs = Date.now() + SLICE_DURATION_MS;
    }
    results.push(convertItem(item));
  }
  return results;
}

/** A merge sort into code unit order that yields like `mapInTimeSlices`. */
export async function sortInTimeSlices(keys: readonly string[]): Promise<string[]> {
  if (keys.length <= MAX_SYNCHRONOUS_SORT_LENGTH) return [...keys].sort();
  const middleIndex = Math.floor(keys.length / 2);
  // Reversed, so that `pop` returns the smallest key.
  const first = (await sortInTimeSlices(keys.slice(0, middleIndex))).reverse();
  const second = (await sortInTimeSlices(keys.slice(middleIndex))).reverse();
  return mapInTimeSlices(keys, () => {
    const firstKey = first.at(-1);
    const isFirstSmaller = firstKey !== undefined && firstKey <= (second.at(-1) ?? firstKey);
    return (isFirstSmaller ? first : second).pop() ?? "";
  });
}
