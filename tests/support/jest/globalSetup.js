const { execFileSync } = require("node:child_process");
const path = require("node:path");

/** A child process keeps Metro's modules out of Jest's transformer. */
module.exports = function runStyleCompiler() {
  const cwd = path.resolve(__dirname, "../../../packages/mobile");
  execFileSync(process.execPath, [require.resolve("./compileStyles.js")], {
    cwd,
    stdio: "inherit",
  });
};
