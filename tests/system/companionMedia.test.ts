import { execFileSync } from "node:child_process";
import { closeSync, openSync } from "node:fs";
import { UnreadableFileError } from "@homebay/companion";
import { systemMediaTools } from "@homebay/companion/src/media/mediaTools.ts";
import { runParser } from "@homebay/companion/src/media/parserProcess.ts";
import { setUpCompanion } from "../companion/support/fixture.ts";
import {
  createInspectionCalls,
  getReceivedImages,
  getReceivedText,
} from "../companion/support/modelScripts.ts";
import { readSample } from "../companion/support/nasFiles.ts";
import { findProgram } from "../support/host.ts";

/** An EXIF segment whose GPS directory holds one tag: GPSMapDatum, with the text "HOME-GPS". */
const GPS_SEGMENT = Buffer.concat([
  Buffer.from("ffe1003d457869660000" + "4d4d002a00000008", "hex"),
  Buffer.from("0001" + "88250004000000010000001a" + "00000000", "hex"),
  Buffer.from("0001" + "00120002000000090000002c" + "00000000", "hex"),
  Buffer.from("HOME-GPS\0"),
]);

const fixture = setUpCompanion({ mediaTools: systemMediaTools });
const { signal } = new AbortController();

/** Encodes two seconds of ffmpeg's test pattern, in which every frame differs. */
function encodeTestPattern(...outputArguments) {
  const inputArguments = ["-v", "error", "-f", "lavfi", "-i", "testsrc=s=1024x768:d=2:r=5"];
  return execFileSync(findProgram("ffmpeg"), [...inputArguments, ...outputArguments]);
}

function getDimensions(jpeg) {
  const flags = "-v error -show_entries stream=width,height -of csv=p=0 -".split(" ");
  return String(execFileSync(findProgram("ffprobe"), flags, { input: jpeg })).trim();
}

async function inspectAllFiles() {
  await fixture.admin.setPolicies({ "/photo": { images: true, documents: true, videos: true } });
  return fixture.runTools(createInspectionCalls());
}

function runShell(script, timeoutMs?) {
  const input = new Uint8Array();
  return runParser({ command: "sh", commandArguments: ["-c", script], input, signal, timeoutMs });
}

test("invariant 6: a photo is sent at 512 px and without its GPS position", async () => {
  const jpeg = encodeTestPattern("-frames:v", "1", "-f", "mjpeg", "-");
  fixture.writeFiles({
    "/photo/a.jpg": Buffer.concat([jpeg.subarray(0, 2), GPS_SEGMENT, jpeg.subarray(2)]),
  });

  await inspectAllFiles();

  const [image] = getReceivedImages(fixture.model);
  expect(getDimensions(image)).toBe("512,384");
  expect(image.toString("latin1")).not.toMatch(/Exif|HOME-GPS/);
});

test("a video whose index is at its end is sent as three different frames", async () => {
  encodeTestPattern("-c:v", "mjpeg", fixture.simulator.getLocalPath("/photo/a.mov"));

  await inspectAllFiles();

  const frames = getReceivedImages(fixture.model);
  expect(frames.map(getDimensions)).toEqual(Array(3).fill("512,384"));
  expect(new Set(frames.map((frame) => frame.toString("hex"))).size).toBe(3);
});

test("the Chinese text of a PDF is sent", async () => {
  findProgram("pdftotext");
  fixture.writeFiles({ "/photo/a.pdf": readSample("/documents/合同/房屋租赁合同.pdf") });

  await inspectAllFiles();

  expect(getReceivedText(fixture.model)).toContain("租");
});

test.each([
  ["its UTC time in the user's time zone", [], "2026-02-01"],
  [
    "the local time that an iPhone adds",
    [
      "-movflags",
      "use_metadata_tags",
      "-metadata",
      "com.apple.quicktime.creationdate=2026-01-31T09:00:00-0800",
    ],
    "2026-01-31",
  ],
])("a video is dated by %s", async (_, flags, expectedDate) => {
  const localPath = fixture.simulator.getLocalPath("/photo/a.mov");
  encodeTestPattern("-metadata", "creation_time=2026-01-31T17:00:00Z", ...flags, localPath);

  const plan = await fixture.draftPlan({ directory_template: "{yyyy}-{MM}-{dd}" });

  expect(plan.directoriesToCreate).toEqual([`/photo/${expectedDate}`]);
});

describe("invariant 8", () => {
  test("a parser does not run as root", async () => {
    expect(String(await runShell("id -u; id -G")).split(/\s/)).not.toContain("0");
  });

  test("a parser does not inherit the environment", async () => {
    expect(process.env.HOME).toBeDefined();
    expect(String(await runShell("env"))).not.toContain("HOME=");
  });

  test.each([
    ["runs too long", "exec sleep 60", 100],
    ["writes too much", "exec yes", undefined],
  ])("a parser that %s is killed", async (_, script, timeoutMs) => {
    await expect(runShell(script, timeoutMs)).rejects.toThrow("SIGKILL");
  });

  test("ffmpeg refuses a format that is not on the allowlist", async () => {
    const localPath = fixture.simulator.getLocalPath("/photo/a.mp4");
    encodeTestPattern("-f", "nut", localPath);
    const fileDescriptor = openSync(localPath, "r");

    await expect(systemMediaTools.extractFrame(fileDescriptor, 0, signal)).rejects.toThrow(
      UnreadableFileError,
    );
    closeSync(fileDescriptor);
  });
});
