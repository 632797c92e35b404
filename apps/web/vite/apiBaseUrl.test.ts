import { parseApiBaseUrl } from "./apiBaseUrl";

test.each([
  ["https://example.com/api/", "https://example.com/api"],
  ["http://127.0.0.1:5050", "http://127.0.0.1:5050"]
])("accepts %s", (value, expectedUrl) => {
  expect(parseApiBaseUrl(value)).toBe(expectedUrl);
});

test.each([undefined, "example.com", "http://example.com"])("rejects %s", value => {
  expect(() => parseApiBaseUrl(value)).toThrow("VITE_API_BASE_URL must be");
});
