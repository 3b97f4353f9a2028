import { z } from "zod";
import type { DsmClient } from "../client.ts";
import { createListSchema } from "../schemas.ts";

const LIBRARY_TYPES = ["movie", "show", "homeVideo"] as const;
export type LibraryType = (typeof LIBRARY_TYPES)[number];

export const DSM_LIBRARY_TYPES: Record<LibraryType, string> = {
  movie: "movie",
  show: "tvshow",
  homeVideo: "home_video",
};

/** Every built-in library has `id` 0, so only the pair identifies a library. */
export interface LibraryKey {
  id: number;
  type: LibraryType;
}

export interface VideoLibrary extends LibraryKey {
  /** Null for a built-in library, whose title DSM does not translate. */
  title: string | null;
}

const BUILT_IN_LIBRARY_ID = 0;

const rawLibrarySchema = z.object({
  id: z.number(),
  type: z.string(),
  title: z.string(),
  visible: z.boolean().default(true),
});
export type RawLibrary = z.infer<typeof rawLibrarySchema>;

const librariesSchema = z.object({ libraries: createListSchema(rawLibrarySchema) });

export async function listRawLibraries(
  client: DsmClient,
  signal?: AbortSignal,
): Promise<RawLibrary[]> {
  const request = { api: "SYNO.VideoStation.Library", version: 2, method: "list", signal };
  return (await client.sendReadRequest(request, librariesSchema)).libraries;
}

/** Omits hidden libraries, and TV recordings, which need a USB tuner. */
export async function listLibraries(
  client: DsmClient,
  signal?: AbortSignal,
): Promise<VideoLibrary[]> {
  const libraries = await listRawLibraries(client, signal);
  return libraries.flatMap(({ id, type: dsmType, title, visible }) => {
    const type = LIBRARY_TYPES.find((candidate) => DSM_LIBRARY_TYPES[candidate] === dsmType);
    return type && visible ? { id, type, title: id === BUILT_IN_LIBRARY_ID ? null : title } : [];
  });
}
