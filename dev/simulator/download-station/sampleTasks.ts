import { MEMBER_ACCOUNT } from "../accounts.ts";
import { GIBIBYTE, MEBIBYTE } from "../units.ts";
import type { DownloadTaskOptions } from "./taskQueue.ts";

export const SAMPLE_DOWNLOAD_TASKS: DownloadTaskOptions[] = [
  {
    title: "debian-13.1.0-amd64-BD-1.iso",
    uri: `magnet:?xt=urn:btih:${"d1".repeat(20)}`,
    sizeBytes: 22.4 * GIBIBYTE,
    downloadedBytes: 9.6 * GIBIBYTE,
    bytesPerSecond: 8.2 * MEBIBYTE,
  },
  {
    title: "公开课 中国古代建筑 全 24 讲.zip",
    uri: `magnet:?xt=urn:btih:${"c2".repeat(20)}`,
    username: MEMBER_ACCOUNT.name,
    sizeBytes: 38.5 * GIBIBYTE,
    downloadedBytes: 8.9 * GIBIBYTE,
    bytesPerSecond: 3.1 * MEBIBYTE,
  },
  {
    title: "表姐婚礼跟拍原片.zip",
    type: "https",
    uri: "https://files.example.com/wedding.zip",
    sizeBytes: 64 * GIBIBYTE,
    downloadedBytes: 51 * GIBIBYTE,
    bytesPerSecond: 1.3 * MEBIBYTE,
  },
  {
    title: "儿童睡前故事合集.zip",
    type: "https",
    uri: "https://files.example.com/stories.zip",
    status: "paused",
    username: MEMBER_ACCOUNT.name,
    sizeBytes: 3.2 * GIBIBYTE,
    downloadedBytes: 1.1 * GIBIBYTE,
  },
  {
    title: "ubuntu-24.04.3-desktop-amd64.iso",
    uri: "ubuntu-24.04.3-desktop-amd64.iso.torrent",
    status: "seeding",
    sizeBytes: 5.9 * GIBIBYTE,
    uploadedBytes: 8.3 * GIBIBYTE,
  },
  {
    title: "打印机驱动.dmg",
    type: "https",
    uri: "https://files.example.com/printer.dmg",
    status: "finished",
    sizeBytes: 186 * MEBIBYTE,
  },
  {
    title: "小区运动会照片.zip",
    type: "https",
    uri: "https://files.example.com/expired.zip",
    status: "error",
    errorDetail: "broken_link",
    sizeBytes: 0,
  },
];
