import { getServerFormValues, serverFormSchema, splitAddressField } from "./serverForm.ts";

function submitForm(values) {
  return serverFormSchema.safeParse(
    splitAddressField({ ...getServerFormValues(undefined), ...values }),
  );
}

function getInvalidFields(values) {
  return submitForm(values).error?.issues.map(({ path }) => path[0]);
}

test("a port in the address replaces the port field", () => {
  expect(submitForm({ address: "nas.example.com：8443" }).data).toMatchObject({
    host: "nas.example.com",
    port: 8443,
  });
});

test("an empty label becomes the host", () => {
  expect(submitForm({ address: "nas.local", label: " " }).data?.label).toBe("nas.local");
});

test("an http:// address does not turn HTTPS off", () => {
  expect(getInvalidFields({ address: "http://nas.local:5000" })).toEqual(["address"]);
});

test("an https:// address turns HTTPS on", () => {
  expect(submitForm({ address: "https://nas.local", useHttps: false }).data?.useHttps).toBe(true);
});

test("a QuickConnect address is refused by name", () => {
  expect(submitForm({ address: "https://quickconnect.cn/home" }).error?.message).toContain(
    "QuickConnect",
  );
});

test("a companion address without scheme and port takes HTTPS and port 5443", () => {
  const { data } = submitForm({ address: "nas.local", companionUrl: "NAS.local" });

  expect(data?.companionUrl).toBe("https://nas.local:5443");
});

test("an HTTP companion is refused while the NAS uses HTTPS", () => {
  expect(getInvalidFields({ address: "nas.local", companionUrl: "http://nas.local:8790" })).toEqual(
    ["companionUrl"],
  );
});

test("each invalid field gets its own error", () => {
  expect(getInvalidFields({ address: "", port: "0", companionUrl: "a b" })).toEqual([
    "address",
    "port",
    "companionUrl",
  ]);
});
