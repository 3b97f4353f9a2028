const { nodeProject } = require("../support/jest/nodeProject");

module.exports = { ...nodeProject, testMatch: ["<rootDir>/tests/recorded/*.test.ts"] };
