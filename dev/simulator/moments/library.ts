import path from "node:path";
import { pickBy } from "es-toolkit";
import {
  createErrorPage,
  createSuccess,
  type Envelope,
  type SimulatorResponse,
} from "../http/response.ts";
import type { PhotoItem } from "../photoItem.ts";
import { DAY_MS } from "../units.ts";
import type { ParameterReader } from "../webapi/parameters.ts";

const MAX_PAGE_SIZE = 5000;
const FIRST_UNIT_ID = 2;
const VIDEO_QUALITY = "medium";

interface Entry {
  /** Starts at 1 in each library, so the personal and shared libraries overlap. */
  id: number;
  /** The next entry's `id`, so confusing the two shows the wrong photo. */
  unitId: number;
  item: PhotoItem;
}

function getCacheKey({ unitId, item }: Entry): string {
  return `${unitId}_${item.capturedAtSec}`;
}

function describeEntry(entry: Entry, additionalKeys: string[]): object {
  const { id, unitId, item } = entry;
  const status = item.thumbnailPath ? "ready" : "broken";
  const durationMs = Math.round((item.options.durationSec ?? 0) * 1000);
  const additional = {
    orientation: 1,
    resolution: item.resolution,
    // `preview` is broken on intact items too.
    thumbnail: {
      cache_key: getCacheKey(entry),
      m: status,
      preview: "broken",
      sm: status,
      unit_id: unitId,
      xl: status,
    },
    video_convert:
      item.type === "video"
        ? [{ metadata: { duration: durationMs }, quality: VIDEO_QUALITY }]
        : undefined,
  };
  return {
    additional: pickBy(additional, (_, key) => additionalKeys.includes(key)),
    enhancement_applied: false,
    filename: path.posix.basename(item.options.nasPath),
    filesize: item.readSizeBytes(),
    id,
    indexed_time: item.capturedAtSec * 1000,
    place: "photo",
    time: item.capturedAtSec,
    type: item.type,
  };
}

function countItemsByDay(items: PhotoItem[]): object[] {
  const counts = new Map<number, number>();
  for (const { capturedAtSec } of items) {
    const dayIndex = Math.floor((capturedAtSec * 1000) / DAY_MS);
    counts.set(dayIndex, (counts.get(dayIndex) ?? 0) + 1);
  }
  return Array.from(counts, ([dayIndex, itemCount]) => {
    const date = new Date(dayIndex * DAY_MS);
    return {
      day: date.getUTCDate(),
      item_count: itemCount,
      month: date.getUTCMonth() + 1,
      year: date.getUTCFullYear(),
    };
  });
}

export class MomentsLibrary {
  private readonly entries: Entry[];
  private readonly days: object[];

  constructor(itemsNewestFirst: PhotoItem[]) {
    this.entries = itemsNewestFirst.map((item, index) => ({
      id: index + 1,
      unitId: index + FIRST_UNIT_ID,
      item,
    }));
    this.days = countItemsByDay(itemsNewestFirst);
  }

  getTimeline(): Envelope {
    return createSuccess({ list: this.days });
  }

  /** Both ends of the time range are inclusive. The response has no `total` or `offset`. */
  listItems(parameters: ParameterReader): Envelope {
    const additionalKeys = parameters.getStringList("additional", []);
    const offset = parameters.getNumber("offset");
    const limit = parameters.getNumber("limit");
    if (limit < 1 || limit > MAX_PAGE_SIZE) throw parameters.createError("limit");
    const startSec = parameters.getNumber("start_time", -Infinity);
    const endSec = parameters.getNumber("end_time", Infinity);

    const list = this.entries
      .filter(({ item }) => item.capturedAtSec >= startSec && item.capturedAtSec <= endSec)
      .slice(offset, offset + limit)
      .map((entry) => describeEntry(entry, additionalKeys));
    return createSuccess({ list });
  }

  getThumbnail(parameters: ParameterReader): SimulatorResponse {
    parameters.getEnum("type", ["unit"]);
    parameters.getEnum("size", ["sm", "m", "xl"]);
    const cacheKey = parameters.getString("cache_key");
    const entry = this.entries[parameters.getNumber("id") - FIRST_UNIT_ID];
    const filePath = entry && getCacheKey(entry) === cacheKey ? entry.item.thumbnailPath : null;
    return filePath ? { filePath } : createErrorPage(404);
  }

  /** `id` is a JSON array with one item id. */
  downloadOriginal(parameters: ParameterReader): SimulatorResponse {
    const ids = parameters.getJson("id");
    if (!Array.isArray(ids) || typeof ids[0] !== "number") throw parameters.createError("id");
    const entry = this.entries[ids[0] - 1];
    return entry ? { filePath: entry.item.localPath } : createErrorPage(404);
  }

  streamVideo(parameters: ParameterReader): SimulatorResponse {
    parameters.getEnum("type", ["item"]);
    parameters.getEnum("quality", [VIDEO_QUALITY]);
    const item = this.entries[parameters.getNumber("id") - 1]?.item;
    return item?.type === "video" ? { filePath: item.localPath } : createErrorPage(404);
  }
}
