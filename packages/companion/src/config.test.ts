import { loadConfig } from "./config.ts";

const VARIABLES = {
  NAS_URL: "https://127.0.0.1:5001",
  MODEL_PROVIDER: "deepseek",
  MODEL_BASE_URL: "https://model.invalid/v1",
  MODEL_API_KEY: "sk-secret",
  MODEL_NAME: "chat",
};

test.each([
  ["NAS_URL", { NAS_URL: undefined }],
  ["NAS_URL", { NAS_URL: "192.168.1.2:5001" }],
  ["NAS_URL", { NAS_URL: "http://192.168.1.2:5000" }],
  ["NAS_URL", { NAS_URL: "http://127.0.0.1.invalid" }],
  ["NAS_CERT_SHA256", { NAS_CERT_SHA256: "abcd" }],
  ["MODEL_PROVIDER", { MODEL_PROVIDER: "" }],
  ["MODEL_PROVIDER", { MODEL_PROVIDER: "unknown" }],
  ["MODEL_BASE_URL", { MODEL_BASE_URL: undefined }],
  ["MODEL_API_KEY", { MODEL_API_KEY: " " }],
  ["VISION_NAME", { VISION_BASE_URL: "https://vision.invalid" }],
  ["PORT", { PORT: "70000" }],
])("the error names %s for %j", (name, changes) => {
  expect(() => loadConfig({ ...VARIABLES, ...changes })).toThrow(new RegExp(`^${name}: `));
});

test("an error does not quote the value", () => {
  expect(() => loadConfig({ ...VARIABLES, MODEL_API_KEY: "sk-secret 密钥" })).toThrow(
    /^MODEL_API_KEY: Expected ASCII text without spaces$/,
  );
});

test("values are read as people paste them", () => {
  const config = loadConfig({
    ...VARIABLES,
    NAS_URL: "https://nas.invalid:5001/ ",
    NAS_CERT_SHA256: Array(32).fill("AB").join(":"),
    MODEL_PROVIDER: "DeepSeek",
    MODEL_BASE_URL: "https://model.invalid/v1/chat/completions",
    MODEL_API_KEY: "sk-secret\r\n",
  });

  expect(config).toMatchObject({
    nas: { url: "https://nas.invalid:5001", certSha256: "ab".repeat(32) },
    model: { provider: "deepseek", baseUrl: "https://model.invalid/v1", apiKey: "sk-secret" },
  });
});

test("there is no vision model by default", () => {
  expect(loadConfig(VARIABLES).visionModel).toBeNull();
});

test("a vision model at another URL does not get the main model's key", () => {
  const vision = { VISION_NAME: "vl", VISION_BASE_URL: "https://vision.invalid/v1" };

  expect(loadConfig({ ...VARIABLES, ...vision }).visionModel.apiKey).toBeUndefined();
});
