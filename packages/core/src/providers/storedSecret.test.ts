import { withStoredSecret } from "./storedSecret";

const STORED = { provider: "openai", baseUrl: "https://provider.example/v1", secret: "sk-stored" };

test.each([
  [{}, "sk-stored"],
  [{ baseUrl: " https://provider.example/v1/ " }, "sk-stored"],
  [{ secret: "sk-typed" }, "sk-typed"],
  [{ baseUrl: "https://other.example/v1" }, ""],
  [{ baseUrl: "https://provider.example/v2" }, ""],
  [{ provider: "custom" }, ""]
])("an edit of %j uses the secret %j", (fields, expected) => {
  expect(withStoredSecret({ ...STORED, secret: "", ...fields }, STORED).secret).toBe(expected);
});
