import { readFileSync } from "node:fs";
import path from "node:path";
import { discoverApis, DsmClient } from "@homebay/dsm";
import { create } from "axios";

/** Recording paths, such as `recorded/api-auth.login.json`, by `<api> <method>`. */
type Recordings = Record<string, string>;

/** An axios instance that answers each call with its recording and fails for any other. */
export function createRecordedHttp(recordings: Recordings) {
  return create({
    async adapter(config) {
      const form = new URLSearchParams(config.data);
      const callName = `${form.get("api")} ${form.get("method")}`;
      if (!recordings[callName]) throw new Error(`No recording for ${callName}`);
      const data = readFileSync(
        path.join(process.env.RECORDINGS_DIRECTORY, recordings[callName]),
        "utf8",
      );
      return { config, data, status: 200, statusText: "OK", headers: {} };
    },
  });
}

/** Its catalog is a real DSM 6.2.4's, so a call with an unsupported version fails. */
export async function createRecordedClient(recordings: Recordings) {
  const http = createRecordedHttp({
    "SYNO.API.Info query": "recorded/api-info.query.dsm-6.2.4.json",
    ...recordings,
  });
  const apiCatalog = await discoverApis(http);
  return new DsmClient({ http, getApiCatalog: () => apiCatalog });
}
