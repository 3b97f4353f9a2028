import { readFileSync } from "node:fs";
import path from "node:path";
import { WIDGET_PALETTES } from "./palettes.ts";

function readThemeColors(theme) {
  const styleSheet = readFileSync(path.join(__dirname, "../../../global.css"), "utf8");
  const [block] = styleSheet.match(new RegExp(`@variant ${theme} \\{[^}]+`));
  const declarations = [...block.matchAll(/--color-([\w-]+): (#\w+);/g)];
  return Object.fromEntries(declarations.map(([, token, color]) => [token, color]));
}

test.each(["light", "dark"])("the %s widget palette has the colors of global.css", (theme) => {
  expect(readThemeColors(theme)).toMatchObject(WIDGET_PALETTES[theme]);
});
