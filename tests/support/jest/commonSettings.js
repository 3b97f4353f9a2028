const path = require("node:path");

const SWC_OPTIONS = { jsc: { target: "es2022", transform: { react: { runtime: "automatic" } } } };

exports.SWC_TRANSFORMER = ["@swc/jest", SWC_OPTIONS];
/** Keeps the source map out of the code. */
exports.SWC_DEPENDENCY_TRANSFORMER = ["@swc/jest", { ...SWC_OPTIONS, sourceMaps: true }];

exports.COMMON_SETTINGS = {
  rootDir: path.resolve(__dirname, "../../.."),
  // Otherwise each project lists every file in node_modules before the first test starts.
  roots: ["bench", "dev", "packages", "tests"].map((name) => `<rootDir>/${name}`),
  // Reading a global is slow in Jest's sandbox, and these are read in hot loops.
  sandboxInjectedGlobals: ["Array", "JSON", "Math", "Object", "Reflect"],
};
