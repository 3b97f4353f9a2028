const { hash } = require("node:crypto");
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const babelJest = require("babel-jest");

const TOOL_VERSIONS = ["@babel/core", "babel-preset-expo", "react-native-worklets"].map(
  (name) => require(`${name}/package.json`).version,
);
/** It triples the code that each test file loads, and only a debugger reads it. */
const INLINE_SOURCE_MAP = /^\/\/# sourceMappingURL=data:.*/m;

function getCacheKey(caller, source, filePath, { config, instrument }) {
  // Outside a release build, the platform changes Babel's output only through this variable.
  const platform = source.includes("EXPO_OS") ? caller.platform : null;
  const relativePath = path.relative(config.rootDir, filePath);
  return hash(
    "sha1",
    JSON.stringify([TOOL_VERSIONS, { ...caller, platform }, instrument, relativePath, source]),
  );
}

/**
 * babel-jest with one cache for the ios and android projects. Jest's own cache is per project,
 * and transforming React Native a second time would add a minute to a first run.
 */
exports.createTransformer = function createTransformer({ caller }) {
  const babelTransformer = babelJest.createTransformer({ caller });

  return {
    canInstrument: true,
    getCacheKey: (source, filePath, options) => getCacheKey(caller, source, filePath, options),
    process(source, filePath, options) {
      const cacheKey = getCacheKey(caller, source, filePath, options);
      const cachePath = path.join(options.config.cacheDirectory, "homebay-babel", cacheKey);
      if (!existsSync(cachePath)) {
        const temporaryPath = `${cachePath}.${process.pid}`;
        mkdirSync(path.dirname(cachePath), { recursive: true });
        const { code, map } = babelTransformer.process(source, filePath, options);
        const isDependency = filePath.includes("node_modules");
        const output = { code: isDependency ? code.replace(INLINE_SOURCE_MAP, "") : code, map };
        writeFileSync(temporaryPath, JSON.stringify(output));
        renameSync(temporaryPath, cachePath);
      }
      return JSON.parse(readFileSync(cachePath, "utf8"));
    },
  };
};
