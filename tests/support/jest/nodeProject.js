const path = require("node:path");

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

exports.SWC_TRANSFORMER = ["@swc/jest", { jsc: { target: "es2022" } }];

/** Jest settings for `*.test.ts` files, which run on plain Node without React Native. */
exports.nodeProject = {
  rootDir: path.resolve(__dirname, "../../.."),
  testEnvironment: "node",
  // It has no `require` export condition.
  moduleNameMapper: { "^file-type$": require.resolve("file-type") },
  transform: { "\\.(ts|m?js)$": exports.SWC_TRANSFORMER },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join("|")})/)`],
};
