const { nodeProject } = require("../support/jest/nodeProject");

module.exports = {
  ...nodeProject,
  testMatch: ["<rootDir>/tests/system/**/*.test.ts"],
  maxWorkers: 1,
  testTimeout: 600_000,
};
