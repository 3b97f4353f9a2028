import path from "node:path";
import { focusManager } from "@tanstack/react-query";
import { Directory, File, Paths } from "expo-file-system";
import { copyAsync } from "expo-file-system/legacy";
import { startActivityAsync } from "expo-intent-launcher";
import { requestPermissionsAsync } from "expo-media-library";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { excludeFromBackup } from "../../../modules/nas-proxy/index.ts";
import { nativeFileDestinations } from "./fileDestinations.ts";
import { nativeFileTransport } from "./fileTransport.ts";
import { nativeLocalFiles } from "./localFiles.ts";
import { deleteInterruptedCopies, moveToPickedDirectory } from "./pickedDirectory.ts";

jest.mock("../../../modules/nas-proxy/index.ts", () => ({ excludeFromBackup: jest.fn() }));
jest.mock("expo-file-system/legacy", () => ({ copyAsync: jest.fn() }));
jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn() }));
jest.mock("expo-media-library", () => ({ requestPermissionsAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

// The library's JavaScript runs as it does on a phone, over its own in-memory native mock.
const { FileSystemDownloadTask, FileSystemFile, FileSystemUploadTask } = jest.requireActual(
  path.join(require.resolve("expo-file-system/package.json"), "../mocks/FileSystem.ts"),
);

function writeFile(uri, content) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return uri;
}

function createRequest(fileUri, signal = new AbortController().signal) {
  return { url: "http://127.0.0.1:1/token/content", fileUri, signal, onProgress() {} };
}

afterEach(() => jest.restoreAllMocks());

describe("nativeLocalFiles", () => {
  test.each(["a,b #1+50%.jpg", "[合集] a|b^c?.mp4", "it's ~50%25!*.png"])(
    "gives %s a URI that java.net.URI and Android's MIME type lookup accept",
    (name) => {
      const file = new File(nativeLocalFiles.getStorageUri("id", name));

      expect(file.uri.split("/").at(-1)).toMatch(/^[\w.()%-]+$/);
      expect(file.name).toBe(name);
    },
  );

  test("moves a picker's copy into a new directory", async () => {
    const sourceUri = writeFile(nativeLocalFiles.getCacheUri("picked.jpg"), "photo");
    const targetUri = nativeLocalFiles.getStorageUri("server", "小林", "id", "content");

    await nativeLocalFiles.moveFile(sourceUri, targetUri);

    expect(await nativeLocalFiles.getSize(sourceUri)).toBeNull();
    expect(await nativeLocalFiles.getSize(targetUri)).toBe(5);
  });

  test("neither moves nor deletes another app's document", async () => {
    const documentUri = writeFile("content://media/document/56", "photo");
    const targetUri = nativeLocalFiles.getStorageUri("copy", "content");

    await nativeLocalFiles.moveFile(documentUri, targetUri);
    await nativeLocalFiles.deleteFile(documentUri);

    expect(new File(documentUri).textSync()).toBe("photo");
    expect(new File(targetUri).textSync()).toBe("photo");
  });

  test("streams a document whose plain copy comes out empty", async () => {
    const pipeUri = writeFile("content://drive/document/8", "");
    copyAsync.mockImplementation(async ({ to }) => writeFile(to, "photo"));
    const targetUri = nativeLocalFiles.getStorageUri("pipe", "content");

    await nativeLocalFiles.moveFile(pipeUri, targetUri);

    expect(new File(targetUri).textSync()).toBe("photo");
  });

  test("leaves no part of a document whose copy fails", async () => {
    jest.spyOn(File.prototype, "copy").mockImplementation(async ({ uri }) => {
      writeFile(uri, "pho");
      throw new Error("ENOSPC");
    });
    const directoryUri = nativeLocalFiles.getStorageUri("failed-copy");

    const moving = nativeLocalFiles.moveFile("content://media/document/7", `${directoryUri}/a`);

    await expect(moving).rejects.toThrow("ENOSPC");
    expect(await nativeLocalFiles.listNames(directoryUri)).toEqual([]);
  });

  test("reads only the requested bytes", async () => {
    const uri = writeFile(nativeLocalFiles.getCacheUri("a.zip"), "0123456789");

    expect(String.fromCharCode(...(await nativeLocalFiles.readBytes(uri, 2, 4)))).toBe("45");
  });
});

describe("nativeFileTransport", () => {
  test("uploads the bare file in a foreground session", async () => {
    const start = jest.spyOn(FileSystemUploadTask.prototype, "start");

    await nativeFileTransport.uploadFile(createRequest(nativeLocalFiles.getCacheUri("a")));

    expect(start.mock.lastCall[2]).toMatchObject({
      httpMethod: "POST",
      uploadType: 0,
      sessionType: "foreground",
    });
  });

  test("downloads in a foreground session", async () => {
    const start = jest.spyOn(FileSystemDownloadTask.prototype, "start");

    await nativeFileTransport.downloadFile(createRequest(nativeLocalFiles.getCacheUri("new")));

    expect(start.mock.lastCall[2]).toMatchObject({ sessionType: "foreground" });
  });

  test("continues from the partial file's size on Android", async () => {
    jest.replaceProperty(Platform, "OS", "android");
    const resume = jest.spyOn(FileSystemDownloadTask.prototype, "resume");
    const partialUri = writeFile(nativeLocalFiles.getCacheUri("partial"), "0123");

    await nativeFileTransport.downloadFile(createRequest(partialUri));

    expect(resume.mock.lastCall[2]).toBe("4");
  });

  test("pauses in the background on iOS and continues after the return", async () => {
    const { prototype } = FileSystemDownloadTask;
    const paused = new Promise((resolve) => {
      jest.spyOn(prototype, "pause").mockImplementation(() => {
        resolve(null);
        return { resumeData: "opaque" };
      });
    });
    jest.spyOn(prototype, "start").mockReturnValue(paused);
    const resume = jest.spyOn(prototype, "resume");
    const request = createRequest(nativeLocalFiles.getCacheUri("new"));

    const downloading = nativeFileTransport.downloadFile(request);
    focusManager.setFocused(false);
    await new Promise(setImmediate);
    expect(resume.mock.calls).toEqual([]);
    focusManager.setFocused(true);
    await downloading;

    expect(resume.mock.lastCall[2]).toBe("opaque");
  });

  test("rejects on abort although the native task never settles", async () => {
    jest.spyOn(FileSystemDownloadTask.prototype, "start").mockReturnValue(new Promise(() => {}));
    const controller = new AbortController();
    const request = createRequest(nativeLocalFiles.getCacheUri("new"), controller.signal);

    const downloading = nativeFileTransport.downloadFile(request);
    controller.abort();

    await expect(downloading).rejects.toThrow("aborted");
  });
});

describe("nativeFileDestinations", () => {
  test("keeps a download in iOS Files out of backups", async () => {
    const fileUri = writeFile(nativeLocalFiles.getCacheUri("a,b #1+50%.jpg"), "photo");

    const savedUri = await nativeFileDestinations.moveToDirectory(fileUri, Paths.document.uri);

    expect(new File(savedUri).name).toBe("a,b #1+50%.jpg");
    expect(excludeFromBackup.mock.lastCall).toEqual([savedUri]);
  });

  test("leaves a file of the same name in iOS Files alone", async () => {
    const existingUri = writeFile(`${Paths.document.uri}b.jpg`, "old");
    const fileUri = writeFile(nativeLocalFiles.getCacheUri("b.jpg"), "new");

    expect(await nativeFileDestinations.moveToDirectory(fileUri, Paths.document.uri)).toBeNull();
    expect(new File(existingUri).textSync()).toBe("old");
  });

  test("asks iOS for write-only access to the gallery", async () => {
    requestPermissionsAsync.mockImplementation(async (isWriteOnly) => ({ granted: isWriteOnly }));

    expect(await nativeFileDestinations.requestGalleryPermission()).toBe(true);
  });

  test("shares a file on Android with its provider's MIME type", async () => {
    jest.replaceProperty(Platform, "OS", "android");
    const { uri: contentUri } = Paths.cache.createFile("provided", "image/jpeg");
    jest.spyOn(FileSystemFile.prototype, "contentUri", "get").mockReturnValue(contentUri);

    await nativeFileDestinations.shareFile(nativeLocalFiles.getCacheUri("a #1.jpg"));

    expect(shareAsync.mock.lastCall[1]).toEqual({ mimeType: "image/jpeg" });
  });

  test("opens a file on Android with a view intent that grants read access", async () => {
    jest.replaceProperty(Platform, "OS", "android");

    await nativeFileDestinations.openFile(nativeLocalFiles.getCacheUri("a.pdf"));

    expect(startActivityAsync.mock.lastCall).toMatchObject([
      "android.intent.action.VIEW",
      { flags: 1 },
    ]);
  });
});

describe("a picked directory on Android", () => {
  /** Starts to move 10 bytes. The library writes `copiedContent` and then returns `result`. */
  function startMove(name, copiedContent, result = new Promise(() => {})) {
    const directory = new Directory(Paths.cache, `picked-${name}`);
    directory.create();
    const file = new File(writeFile(nativeLocalFiles.getCacheUri(name), "0123456789"));
    const document = new File(directory, name);
    jest.spyOn(file, "move").mockImplementation(() => {
      writeFile(document.uri, copiedContent);
      return result;
    });
    return { document, moving: moveToPickedDirectory(file, directory) };
  }

  test("loses the part of a copy that failed", async () => {
    const { document, moving } = startMove("a.mp4", "0123", Promise.reject(new Error("ENOSPC")));

    await expect(moving).rejects.toThrow("ENOSPC");
    expect(document.exists).toBe(false);
  });

  test("loses the part of an interrupted copy at the next start", async () => {
    const { document } = startMove("b.mp4", "0123");

    await deleteInterruptedCopies();

    expect(document.exists).toBe(false);
  });

  test("keeps a copy that was interrupted after its last byte", async () => {
    const { document } = startMove("c.mp4", "0123456789");

    await deleteInterruptedCopies();

    expect(document.exists).toBe(true);
  });

  test("keeps a finished copy that the user has shortened", async () => {
    const { document, moving } = startMove("d.mp4", "0123456789", Promise.resolve());
    await moving;
    document.write("edit");

    await deleteInterruptedCopies();

    expect(document.exists).toBe(true);
  });

  test("keeps a smaller file that has replaced an interrupted copy", async () => {
    const { document } = startMove("f.mp4", "0123");
    document.write("other");

    await deleteInterruptedCopies();

    expect(document.textSync()).toBe("other");
  });

  test("treats the name of a running copy as taken", async () => {
    const { document } = startMove("e.mp4", "");
    const file = new File(writeFile(nativeLocalFiles.getCacheUri("E.mp4"), "other"));

    expect(await moveToPickedDirectory(file, document.parentDirectory)).toBeNull();
  });
});
