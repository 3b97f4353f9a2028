import { createWidgetContent } from "./widgetContent.ts";

const TB = 1024 ** 4;
const MINUTE_MS = 60_000;
const READ_AT = new Date(2027, 0, 8, 14, 32);

function createContent({
  size = "large",
  fields = ["storage", "tasks", "online"],
  ageMinutes = 0,
  server = {},
  snapshot = {},
  ...sourceChanges
} = {}) {
  const source = {
    server: { label: "书房 NAS", host: "nas", packages: { download: true }, ...server },
    snapshot: {
      takenAt: READ_AT.toISOString(),
      uptimeSec: 23 * 86_400,
      pools: [{ usedBytes: 1 * TB, totalBytes: 4 * TB }],
      downloads: { runningCount: 3, speedBps: 2048, topTasks: [] },
      ...snapshot,
    },
    offlineAtMs: null,
    canRefresh: true,
    hasTimeline: true,
    ...sourceChanges,
  };
  const config = { widgetId: "7", serverId: "server", size, fields };
  return createWidgetContent(config, source, READ_AT.getTime() + ageMinutes * MINUTE_MS);
}

test("a current widget shows its fields and age without a prompt", () => {
  expect(createContent({ ageMinutes: 5 })).toMatchObject({
    lightColor: "success",
    status: "在线 · 已运行 23 天",
    readings: [
      { value: "3.0", caption: "TB 可用", detail: "1.0 TB / 4.0 TB" },
      { value: "3", caption: "项正在下载", detail: "2.0 KB/s" },
    ],
    age: { timestamp: "01-08 14:32", label: "5 分钟前" },
    prompt: null,
  });
});

test.each([30, 3 * 24 * 60, -60])("values that are %i minutes old look stale", (ageMinutes) => {
  expect(createContent({ ageMinutes })).toMatchObject({
    lightColor: "field-border",
    status: "上次在线",
    readings: [{ meter: { color: "field-border" } }, {}],
    prompt: "打开应用以刷新",
  });
});

test.each([
  { ageMinutes: 1, status: "离线" },
  { ageMinutes: 60, status: "上次离线" },
])("$ageMinutes minutes after a failed check, the status is $status", ({ ageMinutes, status }) => {
  const content = createContent({ ageMinutes, offlineAtMs: READ_AT.getTime() });

  expect(content).toMatchObject({ lightColor: "field-border", status });
});

describe("content that the system cannot expire", () => {
  test("does not claim that the NAS is online now", () => {
    expect(createContent({ hasTimeline: false })).toMatchObject({
      lightColor: null,
      status: "更新时在线",
    });
  });

  test.each([
    { ageMinutes: 29, timestamp: "更新于 01-08 14:32", label: "" },
    { ageMinutes: 150, timestamp: "01-08 14:32", label: "超过 2 小时" },
  ])("has an age that stays true after $ageMinutes minutes", ({ ageMinutes, ...expectedAge }) => {
    expect(createContent({ hasTimeline: false, ageMinutes }).age).toMatchObject(expectedAge);
  });
});

test("a widget that cannot refresh asks to open the app", () => {
  expect(createContent({ canRefresh: false }).prompt).toBe("打开应用以刷新");
});

test("without a snapshot there is only the prompt", () => {
  expect(createContent({ snapshot: { takenAt: undefined } })).toMatchObject({
    status: "",
    readings: [],
    age: null,
    prompt: "打开应用以刷新",
  });
});

test("an old field that the widget does not show leaves its age alone", () => {
  const snapshot = { readAt: { downloads: "2026-01-01T00:00:00Z" } };

  expect(createContent({ fields: ["storage"], snapshot }).age.label).toBe("不久前");
});

test("storage is the sum of the pools, and turns to danger at 90%", () => {
  const pools = [
    { usedBytes: 8 * TB, totalBytes: 8 * TB },
    { usedBytes: 1 * TB, totalBytes: 2 * TB },
  ];

  const [{ meter }] = createContent({ snapshot: { pools } }).readings;

  expect(meter).toEqual({ fraction: 0.9, color: "danger" });
});

test("the status is the main reading when it is the only field", () => {
  expect(createContent({ size: "small", fields: ["online"] }).readings).toMatchObject([
    { value: "在线", caption: "已运行 23 天" },
  ]);
});

test("a missing download package is named instead of an old count", () => {
  const content = createContent({ fields: ["tasks"], server: { packages: { download: false } } });

  expect(content.readings).toMatchObject([{ value: "--", caption: "未安装下载套件" }]);
});

test.each(["nas", "192.168.1.20", "home.example.com", "fe80::1"])(
  "the label %s is a host, so it is not shown",
  (label) => {
    expect(createContent({ server: { label } }).title).toBe("我的 NAS");
  },
);

test.each(["NAS", "DS918+", "DSM 6.2"])("the label %s is shown", (label) => {
  expect(createContent({ server: { label } }).title).toBe(label);
});
