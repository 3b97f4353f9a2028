const { builtinModules } = require("node:module");
const { readdirSync } = require("node:fs");
const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const typescriptEslint = require("typescript-eslint");

const TEST_FILES = ["tests/**", "**/*.test.{ts,tsx}"];
const MOBILE_SOURCE = "packages/mobile/src";

/** Each layer may import the layers after it, never those before it. */
const WORKSPACE_LAYERS = [
  ["tests", "bench"],
  ["dev"],
  ["packages/mobile", "packages/companion"],
  ["packages/dsm"],
  ["packages/shared"],
];
const MOBILE_LAYERS = [
  ["../app"],
  ["features"],
  ["components", "hooks"],
  ["api", "stores"],
  ["services", "lib", "locales", "theme"],
].map((layer) => layer.map((directory) => `${MOBILE_SOURCE}/${directory}`));

function createLayerZones(layers) {
  return layers.slice(1).map((layer, index) => ({
    target: layer,
    from: layers.slice(0, index + 1).flat(),
    message: "Imports point one way; see docs/architecture.md.",
  }));
}

function createFeatureZones() {
  const featureDirectories = readdirSync(`${__dirname}/${MOBILE_SOURCE}/features`).map(
    (name) => `${MOBILE_SOURCE}/features/${name}`,
  );
  return featureDirectories.map((directory) => ({
    target: ["packages/mobile/app", ...featureDirectories.filter((other) => other !== directory)],
    from: directory,
    except: ["./index.ts"],
    message: "Import a feature through its index.ts.",
  }));
}

const HERMES_MESSAGE = "Hermes does not implement it.";
const PROPERTIES_MISSING_ON_HERMES = [
  { property: "toSorted" },
  { property: "throwIfAborted" },
  { object: "signal", property: "reason" },
  { object: "AbortSignal", property: "abort" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  ...["PluralRules", "RelativeTimeFormat", "ListFormat", "Segmenter"].map((property) => ({
    object: "Intl",
    property,
  })),
];
const GLOBALS_MISSING_ON_HERMES = ["Buffer", "crypto", "FinalizationRegistry", "TextDecoder"];

module.exports = defineConfig(
  globalIgnores([
    "**/.cache/",
    "**/.expo/",
    "**/dist/",
    "dev/simulator/samples/",
    "packages/mobile/{android,ios}/",
    "**/uniwind-types.d.ts",
  ]),
  expoConfig,
  {
    // Dependencies are not parsed: tsc already checks what they export.
    settings: { "import/ignore": ["node_modules"] },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          basePath: __dirname,
          zones: [
            ...createLayerZones(WORKSPACE_LAYERS),
            ...createLayerZones(MOBILE_LAYERS),
            ...createFeatureZones(),
            { target: "packages/mobile", from: "packages/companion" },
            { target: "packages/companion", from: "packages/mobile" },
            {
              target: "dev/simulator",
              from: "packages",
              message: "The simulator must not share the product's assumptions about DSM.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly", Buffer: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }],
    },
  },
  {
    // Code that runs on the phone.
    files: [
      "packages/{shared,dsm}/src/**",
      "packages/mobile/{app,src,modules}/**/*.{ts,tsx}",
      "packages/mobile/index.tsx",
    ],
    ignores: TEST_FILES,
    rules: {
      "no-console": "error",
      "no-restricted-globals": [
        "error",
        ...GLOBALS_MISSING_ON_HERMES.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      "no-restricted-properties": [
        "error",
        ...PROPERTIES_MISSING_ON_HERMES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[regex.flags=/v/]", message: `RegExp v flag: ${HERMES_MESSAGE}` },
      ],
      "no-restricted-imports": [
        "error",
        {
          paths: [
            ...builtinModules,
            { name: "react-native-remix-icon", message: "Its index bundles every icon." },
          ],
          patterns: ["node:*"],
        },
      ],
    },
  },
  {
    files: ["packages/mobile/**/*.{ts,tsx}"],
    ignores: [...TEST_FILES, `${MOBILE_SOURCE}/features/widgets/refreshWidgets.ts`],
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              group: ["**/widgetSession.ts"],
              importNames: ["readWidgetSession"],
              message: "The ungated session copy must never unlock the UI.",
            },
          ],
        },
      ],
    },
  },
);
