import { Buffer } from "node:buffer";
import path from "node:path";
import { pickBy } from "es-toolkit";
import { createSuccess, type Envelope, type SimulatorResponse } from "../http/response.ts";
import type { PhotoItem } from "../photoItem.ts";
import { ApiError } from "../webapi/errors.ts";
import { getPage, type ParameterReader } from "../webapi/parameters.ts";
import { PHOTO_STATION_ERROR } from "./errors.ts";

const VIDEO_QUALITY_ID = "orig_h264";

/** The type, then the directory relative to `/photo` and the name, each as hexadecimal UTF-8. */
function getItemId({ type, options }: PhotoItem): string {
  const { dir, base } = path.posix.parse(options.nasPath.replace(/^\/photo\//, ""));
  return [type, ...[dir || "/", base].map((text) => Buffer.from(text).toString("hex"))].join("_");
}

function describeItem(item: PhotoItem, additionalKeys: string[]): object {
  const { base, name } = path.posix.parse(item.options.nasPath);
  const resolution = { resolutionx: item.resolution.width, resolutiony: item.resolution.height };
  const thumbnail = { ...resolution, mtime: item.capturedAtSec };
  const size = item.readSizeBytes();
  const takendate = item.options.capturedAt.slice(0, 19).replace("T", " ");
  const videoQuality = {
    ...resolution,
    container: "mp4",
    filesize: size,
    id: VIDEO_QUALITY_ID,
    profile_name: "orig",
    vcodec: "h264",
  };
  const additional = {
    thumb_size: { large: thumbnail, small: thumbnail },
    video_quality: item.type === "video" ? [videoQuality] : undefined,
  };
  return {
    additional:
      additionalKeys.length > 0
        ? pickBy(additional, (_, key) => additionalKeys.includes(key))
        : null,
    id: getItemId(item),
    info: {
      ...resolution,
      createdate: takendate,
      name: base,
      rotation: 1,
      size,
      takendate,
      title: name,
    },
    thumbnail_status: item.thumbnailPath ? "small,large" : "",
    type: item.type,
  };
}

export class PhotoStationLibrary {
  private readonly items: PhotoItem[];
  private readonly itemsById: Map<string, PhotoItem>;

  constructor(itemsNewestFirst: PhotoItem[]) {
    this.items = itemsNewestFirst;
    this.itemsById = new Map(itemsNewestFirst.map((item) => [getItemId(item), item]));
  }

  /** The response's `offset` is that of the next page. No album is public. */
  listItems(parameters: ParameterReader, isAnonymous: boolean): Envelope {
    const missingName = ["offset", "limit"].find((name) => !parameters.has(name));
    if (missingName) throw parameters.createError(missingName);
    const types = parameters.getStringList("type");
    if (types.some((type) => type !== "photo" && type !== "video"))
      throw parameters.createError("type");
    const additionalKeys = parameters.getStringList("additional", []);

    const visibleItems = isAnonymous ? [] : this.items.filter((item) => types.includes(item.type));
    if (parameters.getEnum("sort_direction", ["asc", "desc"], "asc") === "asc")
      visibleItems.reverse();
    const { items, offset, total } = getPage(visibleItems, parameters);
    return createSuccess({
      items: items.map((item) => describeItem(item, additionalKeys)),
      offset: offset + items.length,
      total,
    });
  }

  getThumbnail(parameters: ParameterReader): SimulatorResponse {
    const size = parameters.getEnum("size", ["preview", "small", "large"]);
    const { thumbnailPath } = this.getItem(parameters);
    if (!thumbnailPath || size === "preview")
      throw new ApiError(PHOTO_STATION_ERROR.thumbnailMissing);
    return { filePath: thumbnailPath };
  }

  downloadItem(parameters: ParameterReader, type: "photo" | "video"): SimulatorResponse {
    const item = this.getItem(parameters);
    if (item.type !== type) throw parameters.createError("id");
    parameters.getEnum("quality_id", [VIDEO_QUALITY_ID], VIDEO_QUALITY_ID);
    return { filePath: item.localPath };
  }

  private getItem(parameters: ParameterReader): PhotoItem {
    const item = this.itemsById.get(parameters.getString("id"));
    if (!item) throw parameters.createError("id");
    return item;
  }
}
