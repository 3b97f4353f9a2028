import { REQUEST_TIMEOUT_MS, sendHttpRequest } from "@homebay/dsm";
import { AxiosError, create } from "axios";

afterEach(() => jest.useRealTimers());

test.each([
  [REQUEST_TIMEOUT_MS, {}, "timeout"],
  [REQUEST_TIMEOUT_MS - 1, {}, "connection_lost"],
  [REQUEST_TIMEOUT_MS, { timeout: 30_000 }, "connection_lost"],
  [REQUEST_TIMEOUT_MS, { timeout: 0 }, "connection_lost"],
])("a network error after %i ms with %j is %s", async (elapsedMs, config, expectedCode) => {
  jest.useFakeTimers();
  const http = create({
    async adapter() {
      jest.advanceTimersByTime(elapsedMs);
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
    },
  });

  await expect(sendHttpRequest(http, config, "Request")).rejects.toMatchObject({
    code: expectedCode,
  });
});
