const { nodeProject } = require("./tests/support/jest/nodeProject");
const { createPhoneProject } = require("./tests/support/jest/phoneProject");

const CROSS_PLATFORM_TESTS = "<rootDir>/tests/{acceptance,entry}/*.test.tsx";

module.exports = {
  maxWorkers: "100%",
  workerIdleMemoryLimit: "1500MB",
  testSequencer: "./tests/support/jest/sequencer.js",
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: "node",
      testMatch: [
        "<rootDir>/{packages,dev,bench}/**/*.test.ts",
        "<rootDir>/tests/!(native|recorded|system)/**/*.test.ts",
      ],
    },
    {
      ...createPhoneProject("ios"),
      testMatch: [
        CROSS_PLATFORM_TESTS,
        "<rootDir>/{packages,tests/screens}/**/*.test.tsx",
        "!**/*.android.test.tsx",
      ],
    },
    {
      ...createPhoneProject("android"),
      testMatch: [CROSS_PLATFORM_TESTS, "<rootDir>/**/*.android.test.tsx"],
    },
  ],
};
