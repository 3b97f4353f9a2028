import { randomUUID } from "node:crypto";
import { statSync } from "node:fs";
import { createFailure, createSuccess } from "@homebay/dev/simulator/index.ts";
import {
  createUploadEnvelope,
  fetchFileContent,
  fetchThumbnail,
  parseUploadResponse,
} from "@homebay/dsm/file-station";
import { startSignedInNas } from "../../support/dsmClient.ts";
import { readNasFile, writeNasFiles } from "../../support/nasFiles.ts";

const LIMIT = { maxBytes: 1_000 };

async function uploadText(client, descriptor, text) {
  const { target, contentType, bodyPrefix, bodySuffix } = createUploadEnvelope(client, {
    directoryPath: "/photo",
    boundaryToken: randomUUID(),
    ...descriptor,
  });
  const response = await client.http.post(target, Buffer.from(bodyPrefix + text + bodySuffix), {
    headers: { "Content-Type": contentType },
    responseType: "text",
  });
  await parseUploadResponse(client, response.data);
}

describe("fetchFileContent", () => {
  test("returns a file whose content is JSON", async () => {
    const { simulator, client } = await startSignedInNas();
    writeNasFiles(simulator, { "/photo/a.json": '{"success":false}' });

    const bytes = await fetchFileContent(client, "/photo/a.json", LIMIT);

    expect(Buffer.from(bytes).toString()).toBe('{"success":false}');
  });

  test("rejects a JSON error that has the size of the file", async () => {
    const { simulator, client } = await startSignedInNas();
    const failure = createFailure(119);
    writeNasFiles(simulator, { "/photo/a.srt": "x".repeat(JSON.stringify(failure).length) });
    simulator.overrideResponse({ method: "download" }, () => failure);

    const content = fetchFileContent(client, "/photo/a.srt", LIMIT);

    await expect(content).rejects.toMatchObject({ code: "invalid_response" });
  });

  test("rejects a file over maxBytes", async () => {
    const { simulator, client } = await startSignedInNas();
    writeNasFiles(simulator, { "/photo/a.srt": "x".repeat(1_001) });

    const content = fetchFileContent(client, "/photo/a.srt", LIMIT);

    await expect(content).rejects.toMatchObject({ code: "file_too_large" });
  });
});

describe("fetchThumbnail", () => {
  test("returns null for a file without a thumbnail", async () => {
    const { simulator, client } = await startSignedInNas();
    writeNasFiles(simulator, { "/photo/a.txt": "text" });

    expect(await fetchThumbnail(client, "/photo/a.txt", "small", LIMIT)).toBeNull();
  });

  test("rejects a thumbnail over maxBytes", async () => {
    const { simulator, client } = await startSignedInNas();
    writeNasFiles(simulator, { "/photo/a.jpg": new Uint8Array(2_000_000) });

    const thumbnail = fetchThumbnail(client, "/photo/a.jpg", "medium", LIMIT);

    await expect(thumbnail).rejects.toMatchObject({ code: "file_too_large" });
  });

  test("reports an expired session", async () => {
    const { simulator, client } = await startSignedInNas();
    writeNasFiles(simulator, { "/photo/a.jpg": "image" });
    simulator.expireSessions();

    const thumbnail = fetchThumbnail(client, "/photo/a.jpg", "small", LIMIT);

    await expect(thumbnail).rejects.toMatchObject({ code: "session_expired" });
  });
});

describe("the upload envelope", () => {
  test.each(["春节 账单🧧.pdf", "IMG (1).jpg", "50%25+a;b.txt"])("stores %j", async (name) => {
    const { simulator, client } = await startSignedInNas();

    await uploadText(client, { name }, "content\r\n");

    expect(readNasFile(simulator, `/photo/${name}`)).toBe("content\r\n");
  });

  test("sets the modification time", async () => {
    const { simulator, client } = await startSignedInNas();

    await uploadText(client, { name: "a", mtimeMs: 1_700_000_000_000 }, "");

    expect(statSync(simulator.getLocalPath("/photo/a")).mtimeMs).toBe(1_700_000_000_000);
  });

  test("keeps an existing file by default", async () => {
    const { simulator, client } = await startSignedInNas();
    writeNasFiles(simulator, { "/photo/a": "old" });

    const upload = uploadText(client, { name: "a", overwrite: false }, "new");

    await expect(upload).rejects.toMatchObject({ code: "already_exists" });
    expect(readNasFile(simulator, "/photo/a")).toBe("old");
  });

  test("replaces an existing file with overwrite", async () => {
    const { simulator, client } = await startSignedInNas();
    writeNasFiles(simulator, { "/photo/a": "old" });

    await uploadText(client, { name: "a", overwrite: true }, "new");

    expect(readNasFile(simulator, "/photo/a")).toBe("new");
  });

  test.each(['a".txt', "a\\b.txt", "a\r\n.txt"])("refuses the name %j", async (name) => {
    const { client } = await startSignedInNas();

    await expect(uploadText(client, { name }, "")).rejects.toMatchObject({ code: "illegal_name" });
  });

  test("treats a skipped file as a conflict", async () => {
    const { client } = await startSignedInNas();

    const result = parseUploadResponse(client, JSON.stringify(createSuccess({ blSkip: true })));

    await expect(result).rejects.toMatchObject({ code: "already_exists" });
  });
});
