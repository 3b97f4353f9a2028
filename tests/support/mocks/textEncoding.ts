// The real library, loaded as on Hermes. Node's Buffer would make it trust Expo's TextDecoder,
// which supports only UTF-8.
const { Buffer } = globalThis;
globalThis.Buffer = undefined;
export const { isomorphicDecode, isomorphicEncode, TextDecoder } = jest.requireActual(
  "@exodus/bytes/encoding.js",
);
globalThis.Buffer = Buffer;
