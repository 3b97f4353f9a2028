import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { escapeRegExp, flattenObject } from "es-toolkit";
import ts from "typescript";
import { messages } from "./zh-CN/index.ts";

const PACKAGE_DIRECTORY = path.resolve(__dirname, "../..");

/** Each literal is the list of its fixed parts: a template has one more than its substitutions. */
function readLiterals(filePath: string) {
  const literals: { filePath: string; parts: string[] }[] = [];
  function visitNode(node: ts.Node) {
    if (ts.isStringLiteralLike(node) || ts.isJsxText(node)) {
      literals.push({ filePath, parts: [node.text] });
    } else if (ts.isTemplateExpression(node)) {
      const laterParts = node.templateSpans.map(({ literal }) => literal.text);
      literals.push({ filePath, parts: [node.head.text, ...laterParts] });
    }
    node.forEachChild(visitNode);
  }
  const source = readFileSync(path.join(PACKAGE_DIRECTORY, filePath), "utf8");
  visitNode(ts.createSourceFile(filePath, source, ts.ScriptTarget.Latest));
  return literals;
}

const sourceLiterals = ["app", "src"]
  .flatMap((directory) =>
    readdirSync(path.join(PACKAGE_DIRECTORY, directory), { recursive: true, encoding: "utf8" }).map(
      (name) => path.join(directory, name),
    ),
  )
  .filter((filePath) => /\.tsx?$/.test(filePath) && !/\.test\.|\blocales\b/.test(filePath))
  .flatMap(readLiterals);

test("every message key is used", () => {
  // A substitution matches any text within one segment. A key also uses the keys below it.
  const keyPatterns = sourceLiterals
    .filter(({ parts }) => /^\w+\./.test(parts[0]))
    .map(({ parts }) => new RegExp(`^${parts.map(escapeRegExp).join("[^.]+")}(\\.|$)`));

  const unusedKeys = Object.keys(flattenObject(messages)).filter(
    (key) => !keyPatterns.some((pattern) => pattern.test(key)),
  );

  expect(unusedKeys).toEqual([]);
});

test("no literal outside the locales has Chinese text", () => {
  const chineseLiterals = sourceLiterals.filter(({ parts }) => /\p{sc=Han}/u.test(parts.join("")));

  expect(chineseLiterals).toEqual([]);
});
