import { providerKeySchema } from "./providerKeySchema";

const VALID = {
  provider: "openai",
  baseUrl: "https://provider.example/v1",
  secret: "sk-test",
  model: "test-model",
  contextSize: 8192
};

function getFirstIssue(fields) {
  return providerKeySchema.safeParse({ ...VALID, ...fields }).error?.issues[0].message;
}

test.each([
  [" https://provider.example/v1// ", "https://provider.example/v1"],
  ["https://provider.example", "https://provider.example"],
  ["https://provider.example/v1/chat/completions", "https://provider.example/v1"],
  ["http://localhost:11434/v1", "http://localhost:11434/v1"],
  ["http://127.0.0.1:5001/v1/", "http://127.0.0.1:5001/v1"],
  ["http://[::1]:1234", "http://[::1]:1234"]
])("the base URL %j is stored as %j", (baseUrl, expected) => {
  expect(providerKeySchema.parse({ ...VALID, baseUrl }).baseUrl).toBe(expected);
});

test.each([
  [{ baseUrl: "http://provider.example/v1" }, "baseUrlNotHttps"],
  [{ baseUrl: "http://localhost.example/v1" }, "baseUrlNotHttps"],
  [{ baseUrl: "http://127.0.0.1.example/v1" }, "baseUrlNotHttps"],
  [{ baseUrl: "http://localhost:1@provider.example" }, "baseUrlInvalid"],
  [{ baseUrl: "https://provider.example/v1?key=1" }, "baseUrlInvalid"],
  [{ baseUrl: "provider.example" }, "baseUrlInvalid"],
  [{ baseUrl: "" }, "baseUrlInvalid"],
  [{ secret: " " }, "secretRequired"],
  [{ secret: "sk-one\ntwo" }, "secretInvalid"],
  [{ model: "" }, "modelRequired"],
  [{ contextSize: 100 }, "contextSizeOutOfRange"],
  [{ contextSize: NaN }, "contextSizeOutOfRange"]
])("%j is rejected as %s", (fields, expected) => {
  expect(getFirstIssue(fields)).toBe(expected);
});

test("a custom server needs no secret", () => {
  expect(getFirstIssue({ provider: "custom", secret: "" })).toBeUndefined();
});
