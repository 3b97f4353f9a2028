import fc from "fast-check";
import { formatOrigin, parsePort, parseServerAddress } from "./serverAddress.ts";

describe("parseServerAddress", () => {
  test.each([
    ["192.168.1.20", "192.168.1.20", 5001, true],
    ["  NAS.Example.com ", "nas.example.com", 5001, true],
    ["nas.example.com.", "nas.example.com", 5001, true],
    ["nas.example.com：8443", "nas.example.com", 8443, true],
    ["nas.example.com: 8443\n", "nas.example.com", 8443, true],
    ["１９２。１６８。１。２０", "192.168.1.20", 5001, true],
    ["\u202a192.168.1.20:8443\u202c\u200b", "192.168.1.20", 8443, true],
    ["[2001:db8:7::a5]:8443", "2001:db8:7::a5", 8443, true],
    ["2001:DB8:7::A5", "2001:db8:7::a5", 5001, true],
    ["https://nas.example.com/", "nas.example.com", 443, true],
    ["HTTP://nas.local", "nas.local", 80, false],
    ["http://192.168.1.20:5000/webman/index.cgi?a=1", "192.168.1.20", 5000, false],
  ])("parses %j", (text, host, port, useHttps) => {
    expect(parseServerAddress(text)).toEqual({ host, port, useHttps });
  });

  test.each([
    "",
    "https://",
    "https//nas.local",
    "ftp://nas.local",
    "nas.local:0",
    "nas.local:65536",
    "nas.local:port",
    "192.168.1.300",
    "192.168.1",
    "[nas.local]:5001",
    "admin:secret@nas.local",
    "my nas",
    "nas.local\r\nX-Injected: 1",
  ])("rejects %j", (text) => {
    expect(parseServerAddress(text)).toBeNull();
  });

  test("returns null or an address that parses back from its origin", () => {
    const fragment = fc.constantFrom(..."a1.:：[]/ @#-".split(""), "https://", "::", "10.0.0.1");
    const property = fc.property(fc.array(fragment, { maxLength: 8 }), (fragments) => {
      const address = parseServerAddress(fragments.join(""));

      expect(address && parseServerAddress(formatOrigin(address))).toEqual(address);
    });

    fc.assert(property, { seed: 1, numRuns: 5_000 });
  });
});

describe("parsePort", () => {
  test("parses full-width digits", () => {
    expect(parsePort(" ５００１ ")).toBe(5001);
  });

  test.each(["", "0", "65536", "50.01", "1e3", "-1"])("rejects %j", (text) => {
    expect(parsePort(text)).toBeNull();
  });
});
