const { COMMON_SETTINGS, SWC_TRANSFORMER } = require("./commonSettings");

/** Dependencies that ship as ES modules only, which Jest cannot load untransformed. */
const ES_MODULE_PACKAGES = [
  "@borewit/text-codec",
  "@exodus/bytes",
  "@tokenizer/inflate",
  "ass-compiler",
  "fastify-type-provider-zod",
  "file-type",
  "srt-parser-2",
  "strtok3",
  "token-types",
  "uint8array-extras",
];

/** Jest settings for `*.test.ts` files, which run on plain Node without React Native. */
exports.nodeProject = {
  ...COMMON_SETTINGS,
  testEnvironment: "node",
  // It has no `require` export condition.
  moduleNameMapper: { "^file-type$": require.resolve("file-type") },
  transform: { "\\.(ts|m?js)$": SWC_TRANSFORMER },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join("|")})/)`],
};
