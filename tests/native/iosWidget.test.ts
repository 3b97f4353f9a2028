import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { createContext, runInContext, runInNewContext } from "node:vm";

import { transformFileSync } from "@babel/core";
import { WIDGET_PALETTES } from "@homebay/mobile/src/services/native/home-widgets/palettes.ts";

const REPOSITORY_DIRECTORY = resolve(__dirname, "../..");
const MOBILE_DIRECTORY = join(REPOSITORY_DIRECTORY, "packages/mobile");
const LIBRARY_DIRECTORY = join(REPOSITORY_DIRECTORY, "node_modules/expo-widgets");
const LAYOUT_PATH = join(MOBILE_DIRECTORY, "src/services/native/home-widgets/IosWidgetLayout.tsx");

const CONTENT = {
  slot: "slot1",
  size: "large",
  url: "homebay://widget?widgetId=slot1",
  title: "书房 NAS",
  lightColor: "success",
  status: "在线",
  readings: [
    { value: "2.4", caption: "TB 可用", detail: "", meter: { fraction: 0.5, color: "warning" } },
  ],
  age: { readAtMs: 1, timestamp: "01-08 14:32" },
  prompt: "打开应用以刷新",
};
const PROPS = {
  payload: JSON.stringify({ contents: [CONTENT], palettes: WIDGET_PALETTES, ageSuffix: "前" }),
};

/** The command of expo-widgets' Xcode build phase, with its output outside node_modules. */
function bundleRuntime() {
  const outputDirectory = mkdtempSync(join(tmpdir(), "homebay-widget-"));
  const bundlePath = join(outputDirectory, "ExpoWidgets.bundle");
  try {
    execFileSync(
      join(REPOSITORY_DIRECTORY, "node_modules/.bin/expo"),
      [
        ...["export:embed", "--platform", "ios", "--dev", "false", "--skip-server"],
        ...["--entry-file", join(LIBRARY_DIRECTORY, "bundle/index.ts")],
        ...["--bundle-output", bundlePath],
      ],
      {
        cwd: MOBILE_DIRECTORY,
        stdio: "pipe",
        env: {
          ...process.env,
          CI: "1",
          EXPO_NO_TELEMETRY: "1",
          EXPO_OFFLINE: "1",
          EXPO_OVERRIDE_METRO_CONFIG: join(LIBRARY_DIRECTORY, "metro.config.js"),
          NODE_ENV: "production",
        },
      },
    );
    return readFileSync(bundlePath, "utf8");
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** The source text that a release build hands to the extension. */
function compileLayout() {
  const caller = {
    name: "metro",
    platform: "ios",
    engine: "hermes",
    isDev: false,
    supportsReactCompiler: true,
  };
  const { code } = transformFileSync(LAYOUT_PATH, { cwd: REPOSITORY_DIRECTORY, caller });
  const moduleScope = { exports: {}, require: () => ({}) };
  runInNewContext(code, moduleScope);
  return moduleScope.exports.IosWidgetLayout;
}

function listNodes(node) {
  return node ? [node, ...[node.props.children].flat().flatMap(listNodes)] : [];
}

function readSwiftNames(path, pattern) {
  return readFileSync(join(REPOSITORY_DIRECTORY, "node_modules", path), "utf8").match(pattern);
}

const runtime = createContext();

function renderNodes(props) {
  const environment = { configuration: { slot: "slot1" }, widgetFamily: "systemMedium" };
  return listNodes(runtime.__expoWidgetRender(props, environment));
}

beforeAll(() => {
  runInContext(bundleRuntime(), runtime);
  runtime.__expoWidgetLayout = runInContext(`(${compileLayout()})`, runtime);
});

test("the release layout renders in the extension's JavaScript bundle", () => {
  const texts = renderNodes(PROPS).flatMap(({ props }) => props.text || []);

  expect(texts.join(" ")).toBe("书房 NAS 在线 2.4 TB 可用 01-08 14:32 前 打开应用以刷新");
});

test("the layout uses only views that the extension can draw", () => {
  const viewNames = readSwiftNames("expo-widgets/ios/Widgets/DynamicView.swift", /(?<=case ")\w+/g);

  expect(viewNames).toEqual(expect.arrayContaining(renderNodes(PROPS).map(({ type }) => type)));
});

test("the layout uses only modifiers that Swift registers", () => {
  const registeredNames = [
    "@expo/ui/ios/Modifiers/ViewModifierRegistry.swift",
    "expo-widgets/ios/Widgets/WidgetModifiers.swift",
  ].flatMap((path) => readSwiftNames(path, /(?<=register\(")\w+/g));

  const modifiers = renderNodes(PROPS).flatMap(({ props }) => props.modifiers ?? []);

  expect(registeredNames).toEqual(expect.arrayContaining(modifiers.map(({ $type }) => $type)));
});

test.each([
  ["a widget", PROPS],
  ["the placeholder", {}],
])("%s has the container background that iOS 17 requires", (_name, props) => {
  const [root] = renderNodes(props);

  expect(root.props.modifiers[0]).toMatchObject({ $type: "containerBackground" });
});
