import fc from "fast-check";
import { createSsdpSearch, parseSsdpReplies } from "./ssdp.ts";

const ADDRESS = "192.0.2.7";

function createReply(locationLine) {
  return { address: ADDRESS, text: `HTTP/1.1 200 OK\r\nEXT:\r\n${locationLine}\r\n\r\n` };
}

test("a unicast search still names the multicast group", () => {
  const [datagram] = createSsdpSearch(ADDRESS, 1).datagrams;

  expect(datagram).toMatch(
    /^M-SEARCH \* HTTP\/1\.1\r\nHOST: 239\.255\.255\.250:1900\r\n.*\r\n\r\n$/s,
  );
});

test.each([
  ["LOCATION: http://192.0.2.7:49152/a.xml", { port: 49_152, target: "/a.xml" }],
  ["Location:HTTP://192.0.2.7:1500/ ", { port: 1_500, target: "/" }],
  ["location : http://192.0.2.7", { port: 80, target: "/" }],
  ["LOCATION: http://192.0.2.7//192.0.2.8/a", { port: 80, target: "/192.0.2.8/a" }],
])("reads %s", (line, expectedLocation) => {
  expect(parseSsdpReplies([createReply(line)])).toEqual([{ host: ADDRESS, ...expectedLocation }]);
});

test.each([
  "LOCATION: http://192.0.2.8/a.xml",
  "LOCATION: http://192.0.2.7@192.0.2.8/a.xml",
  "LOCATION: http://192.0.2.7.example.test/a.xml",
  "LOCATION: http://192.0.2.7:99999/a.xml",
  "LOCATION: file:///a.xml",
  "X-LOCATION: http://192.0.2.7/a.xml",
])("ignores %s", (line) => {
  expect(parseSsdpReplies([createReply(line)])).toEqual([]);
});

test("repeated replies give one location", () => {
  const reply = createReply("LOCATION: http://192.0.2.7/a.xml");

  expect(parseSsdpReplies([reply, reply])).toHaveLength(1);
});

test("no damaged reply points away from its sender", () => {
  const { text } = createReply("LOCATION: http://192.0.2.7:49152/a.xml");
  const insertion = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.constantFrom("@", "/", "\r\n", "1", ":", " "),
  );

  fc.assert(
    fc.property(fc.nat(text.length), fc.nat(4), insertion, (index, removedCount, insertedText) => {
      const damagedText = text.slice(0, index) + insertedText + text.slice(index + removedCount);

      const locations = parseSsdpReplies([{ address: ADDRESS, text: damagedText }]);

      const isSafe = ({ host, target }) => host === ADDRESS && /^\/(?!\/)[!-~]*$/.test(target);
      expect(locations.filter((location) => !isSafe(location))).toEqual([]);
    }),
    { seed: 6, numRuns: 2_000 },
  );
});
