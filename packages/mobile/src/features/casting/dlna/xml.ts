import { decodeXML } from "entities";
import XmlBuilder from "fast-xml-builder";
import { XMLParser } from "fast-xml-parser";
import { z } from "zod";

export const MAX_XML_LENGTH = 64 * 1024;

// `processEntities: false` keeps a DTD from defining entities; `decodeXML` knows only XML's own.
const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  processEntities: false,
  tagValueProcessor: (_, text) => decodeXML(text),
});

/** Quotes stay literal, because Samsung TVs reject `&quot;` in metadata. */
function escapeText(text: string): string {
  return text
    .replace(/\p{Cc}/gu, " ")
    .replaceAll("&", "&amp;")
    .replaceAll("<", "&lt;")
    .replaceAll(">", "&gt;");
}

const builder = new XmlBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: "@",
  processEntities: false,
  tagValueProcessor: (_, value) => escapeText(String(value)),
});

/** Returns the elements by local name, or null for a document that does not match `schema`. */
export function parseXml<Document>(text: string, schema: z.ZodType<Document>): Document | null {
  if (text.length > MAX_XML_LENGTH) return null;
  try {
    return schema.parse(parser.parse(text));
  } catch {
    return null;
  }
}

/** The schema of an element that can repeat, which the parser returns bare when it occurs once. */
export function createRepeatedSchema<Element>(element: z.ZodType<Element>): z.ZodType<Element[]> {
  return z.preprocess((value) => [value].flat(), z.array(element));
}

/** A key that starts with `@` is an attribute. Attribute values are not escaped. */
export function buildXml(document: object): string {
  return builder.build(document);
}
