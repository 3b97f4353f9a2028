import { parseDescription } from "./description.ts";

const LOCATION = { host: "192.0.2.7", port: 49_152, target: "/upnp/description.xml" };
const SERVICE_TYPE = "urn:schemas-upnp-org:service:AVTransport:1";

function createDevice({ name = "TV", controlUrl = "/control", serviceType = SERVICE_TYPE } = {}) {
  const service = `<service><serviceType>${serviceType}</serviceType><controlURL>${controlUrl}</controlURL></service>`;
  return `<device><UDN>uuid:1</UDN><friendlyName>${name}</friendlyName><serviceList>${service}</serviceList></device>`;
}

const parseRoot = (content) => parseDescription(`<root>${content}</root>`, LOCATION);

test.each([
  ["/control", { port: 49_152, target: "/control" }],
  ["control", { port: 49_152, target: "/upnp/control" }],
  ["http://192.0.2.7:8080/control", { port: 8_080, target: "/control" }],
])("resolves the control URL %s", (controlUrl, expectedControl) => {
  expect(parseRoot(createDevice({ controlUrl })).control).toMatchObject(expectedControl);
});

test("resolves a relative control URL against URLBase", () => {
  const content = `${createDevice({ controlUrl: "control" })}<URLBase>http://192.0.2.7:81/</URLBase>`;

  expect(parseRoot(content).control).toMatchObject({ port: 81, target: "/control" });
});

test("finds a renderer inside another device", () => {
  const content = `<device><friendlyName>Box</friendlyName><deviceList>${createDevice()}</deviceList></device>`;

  expect(parseRoot(content).name).toBe("TV");
});

test("decodes character references in the name", () => {
  expect(parseRoot(createDevice({ name: "&#x5BA2;&#21381; &amp; TV" })).name).toBe("客厅 & TV");
});

test("does not expand entities that the document defines", () => {
  const xml = `<!DOCTYPE root [<!ENTITY a "expanded">]><root>${createDevice({ name: "&a;" })}</root>`;

  expect(parseDescription(xml, LOCATION).name).toBe("&a;");
});

test.each([
  ["a control URL on another host", createDevice({ controlUrl: "http://192.0.2.8/control" })],
  ["a URLBase on another host", `${createDevice()}<URLBase>http://192.0.2.8/</URLBase>`],
  [
    "a device that plays nothing",
    createDevice({ serviceType: "urn:schemas-upnp-org:service:Layer3Forwarding:1" }),
  ],
  ["an oversized document", createDevice({ name: "a".repeat(70_000) })],
  ["broken XML", "<device><<"],
])("rejects %s", (_, content) => {
  expect(parseRoot(content)).toBeNull();
});
