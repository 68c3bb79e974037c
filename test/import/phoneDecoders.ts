// The decoders take a global Buffer to mean Node, and would then trust Expo's
// TextDecoder with UTF-16. A phone has no Buffer, so they load without it here.
jest.mock("@exodus/bytes/encoding.js", () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  try {
    return jest.requireActual("@exodus/bytes/encoding.js");
  } finally {
    globalThis.Buffer = nodeBuffer;
  }
});
