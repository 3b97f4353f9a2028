import type { Server } from "@homebay/shared";
import { createCompanionRouteConfig } from "./routeConfig.ts";

const NAS_PIN = "a".repeat(64);
const COMPANION_PIN = "b".repeat(64);

function createConfig(changes: Partial<Server>, synoToken: string | null = null) {
  const server = {
    host: "nas.example",
    useHttps: true,
    pinnedCertSha256: NAS_PIN,
    companionUrl: "https://nas.example:5443",
    companionPinnedCertSha256: null,
    ...changes,
  };
  return createCompanionRouteConfig(server as Server, { sid: "secret", synoToken });
}

test("the pin of the NAS covers the companion", () => {
  expect(createConfig({}).upstream.trust).toEqual({ mode: "pinned", sha256: NAS_PIN });
});

test("the companion's own pin replaces that of the NAS", () => {
  const { upstream } = createConfig({ companionPinnedCertSha256: COMPANION_PIN });

  expect(upstream.trust).toEqual({ mode: "pinned", sha256: COMPANION_PIN });
});

test("system trust in the NAS extends to another port of its host", () => {
  expect(createConfig({ pinnedCertSha256: null }).upstream.trust).toEqual({ mode: "system" });
});

test("system trust in the NAS does not extend to another host", () => {
  const { upstream } = createConfig({ pinnedCertSha256: null, companionUrl: "https://b.example" });

  expect(upstream.trust).toEqual({ mode: "pinned", sha256: "0".repeat(64) });
});

test("an HTTP companion is refused while the NAS uses HTTPS", () => {
  expect(() => createConfig({ companionUrl: "http://nas.example:8790" })).toThrow("必须使用 HTTPS");
});

test("an HTTP companion is accepted once HTTPS is off for the NAS", () => {
  const { upstream } = createConfig({ useHttps: false, companionUrl: "http://nas.example:8790" });

  expect(upstream.trust).toEqual({ mode: "cleartext" });
});

test("the credentials travel in headers", () => {
  expect(createConfig({}, "token").headers).toEqual({
    Host: "nas.example:5443",
    Authorization: "Bearer secret",
    "x-syno-token": "token",
  });
});
