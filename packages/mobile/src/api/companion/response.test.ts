import { healthSchema } from "@homebay/shared/companion";
import { parseCompanionResponse } from "./response.ts";

function expectFailure(response: { status: number; data: unknown }, code: string) {
  expect(() => parseCompanionResponse(response, healthSchema)).toThrow(
    expect.objectContaining({ code }),
  );
}

test("an error body gives its code", () => {
  const data = { error: { code: "nas_unreachable", message: "connect ECONNREFUSED" } };

  expectFailure({ status: 502, data }, "nas_unreachable");
});

test.each([
  [200, "invalid_response"],
  [400, "invalid_response"],
  [403, "forbidden"],
  [404, "not_found"],
  [502, "not_running"],
])("an HTML page with status %i gives %s", (status, code) => {
  expectFailure({ status, data: "<html></html>" }, code);
});
