import { listSourceFiles, MODULE_DIRECTORY, runCommand } from "./harness/compilation.ts";
import { createSwiftCommand } from "./harness/swiftProxy.ts";

// Type checking needs Apple's SDK, so this also accepts members that do not exist.
test("the Swift adapter has valid syntax", async () => {
  const sourcePaths = listSourceFiles(`${MODULE_DIRECTORY}/ios`, ".swift");

  const { stderr } = await runCommand(createSwiftCommand("swiftc", "-parse", ...sourcePaths));

  expect(stderr).not.toMatch(/\.swift:\d+/);
});
