import "../support/mocks/nativeModules.ts";
import { MEMBER_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import {
  createPhotoStationLibrary,
  encodePhotoStationToken,
  logInToPhotoStation,
} from "@homebay/dsm/photos";
import { createProxyHttp } from "@homebay/mobile/src/api/proxyHttp.ts";
import { openRoute } from "@homebay/mobile/src/api/proxyRoutes.ts";
import { createRouteConfig } from "@homebay/mobile/src/api/routeConfig.ts";
import { signInToPhotoStation } from "@homebay/mobile/src/features/photos/photo-station/photoStationSignIn.ts";
import { FAULT_MESSAGES, injectFault } from "../support/faults.ts";
import { findRequests } from "../support/simulator.ts";
import { getOutcome, listFaultCases, startSignedInApp } from "./fixture.ts";

const LOGIN_INPUT = { account: MEMBER_ACCOUNT.name, password: MEMBER_ACCOUNT.password };
const LOGIN_CALL = { api: "SYNO.PhotoStation.Auth", method: "login" };

let simulator, server, session;

beforeEach(async () => {
  ({ simulator, server, session } = await startSignedInApp({ packages: ["PhotoStation"] }));
});

async function openLibrary() {
  const route = await openRoute(createRouteConfig({ ...server, port: simulator.photoStationPort }));
  const http = createProxyHttp(route);
  const { token, account } = await logInToPhotoStation(http, LOGIN_INPUT);
  const { cookie, query } = encodePhotoStationToken(token);
  await route.update({ headers: { Cookie: cookie }, query });
  return createPhotoStationLibrary(http, account);
}

test.each(
  listFaultCases({ "an expired session": "signedIn", "a certificate change": "needsTrust" }),
)("a sign-in that meets %s ends in %s, and is not repeated", async (fault, expectedOutcome) => {
  await injectFault(simulator, LOGIN_CALL, fault);

  const input = { ...LOGIN_INPUT, port: simulator.photoStationPort };
  const signIn = signInToPhotoStation(server, session, input).then(({ status }) => status);

  expect(await getOutcome(session, signIn)).toMatch(expectedOutcome);
  expect(findRequests(simulator, LOGIN_CALL.api)).toHaveLength(
    fault === "a certificate change" ? 0 : 1,
  );
});

test.each(Object.entries(FAULT_MESSAGES))(
  "a page of photos that meets %s ends in %s, and keeps the DSM session",
  async (fault, expectedMessage) => {
    const library = await openLibrary();
    await injectFault(simulator, { api: "SYNO.PhotoStation.Photo" }, fault);

    const page = library.listPhotos({ newestDay: null, offset: 0 }, 100);

    expect(await getOutcome(session, page)).toMatch(expectedMessage);
  },
);
