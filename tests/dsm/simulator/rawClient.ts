import { once } from "node:events";
import { mkdirSync, writeFileSync } from "node:fs";
import https from "node:https";
import path from "node:path";
import { stringify } from "node:querystring";
import { buffer } from "node:stream/consumers";
import { ADMIN_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { startSimulator } from "@homebay/dev/simulator/index.ts";

// The simulator's own tests send raw HTTPS requests, so they share nothing with the DSM client.

const BOUNDARY = "test-boundary";
export const MULTIPART_HEADERS = { "Content-Type": `multipart/form-data; boundary=${BOUNDARY}` };

const simulators = [];
afterEach(() => Promise.all(simulators.splice(0).map((simulator) => simulator.close())));

export function openRequest(port, url, options = {}) {
  return https.request({
    host: "127.0.0.1",
    port,
    path: url,
    rejectUnauthorized: false,
    agent: false,
    ...options,
  });
}

export async function sendRequest(port, url, { body, headers } = {}) {
  const request = openRequest(port, url, { method: body === undefined ? "GET" : "POST", headers });
  const [response] = await once(request.end(body), "response");
  const fingerprint = response.socket.getPeerCertificate().fingerprint256;
  const bytes = await buffer(response);
  return {
    status: response.statusCode,
    headers: response.headers,
    text: bytes.toString(),
    certificateSha256: fingerprint.replaceAll(":", "").toLowerCase(),
    parseJson: () => JSON.parse(bytes.toString()),
  };
}

export async function postForm(port, url, parameters, headers = {}) {
  const response = await sendRequest(port, url, {
    body: stringify(parameters),
    headers: { "Content-Type": "application/x-www-form-urlencoded", ...headers },
  });
  return response.parseJson();
}

export function createMultipartBody(fields, { fieldName = "file", fileName, content }) {
  const parts = [
    ...Object.entries(fields).map(([name, value]) => `name="${name}"\r\n\r\n${value}`),
    `name="${fieldName}"; filename="${fileName}"\r\n\r\n${content}`,
  ];
  const body = parts.map((part) => `--${BOUNDARY}\r\nContent-Disposition: form-data; ${part}\r\n`);
  return `${body.join("")}--${BOUNDARY}--\r\n`;
}

/** Starts a simulator that closes after the test, with a session for `account`. */
export async function startNas(options = {}, account = ADMIN_ACCOUNT) {
  const simulator = await startSimulator(options);
  simulators.push(simulator);
  const { port } = simulator;
  const sid = simulator.createSession(account);
  const { data: apis } = await postForm(port, "/webapi/query.cgi", {
    api: "SYNO.API.Info",
    version: 1,
    method: "query",
  });
  const getUrl = (api, version, method, parameters) =>
    `/webapi/${apis[api].path}?${stringify({ api, version, method, _sid: sid, ...parameters })}`;

  return {
    simulator,
    sid,
    apis,
    getUrl,
    callApi: (api, version, method, parameters = {}, headers = {}) =>
      postForm(
        port,
        `/webapi/${apis[api].path}`,
        { api, version, method, _sid: sid, ...parameters },
        headers,
      ),
    getContent: (api, version, method, parameters = {}, headers = {}) =>
      sendRequest(port, getUrl(api, version, method, parameters), { headers }),
    postMultipart: async (api, version, method, fields, file) => {
      const request = { body: createMultipartBody(fields, file), headers: MULTIPART_HEADERS };
      return (await sendRequest(port, getUrl(api, version, method), request)).parseJson();
    },
    writeFile: (nasPath, content = "content") => {
      const localPath = simulator.getLocalPath(nasPath, account);
      mkdirSync(path.dirname(localPath), { recursive: true });
      writeFileSync(localPath, content);
    },
  };
}
