import { screen, waitFor } from "@testing-library/react-native";
import { openSettingsItem, storeDefaultKey, TEST_CREDENTIALS } from "../../../test/accountScreens";
import { enterText, pressControl, renderApp } from "../../../test/renderApp";

const CHAT_ROUTE = "POST /v1/chat/completions";

async function* streamGreeting() {
  yield 'data: {"choices":[{"delta":{"content":"Hello"},"finish_reason":"stop"}]}\n\n';
}

async function openModels({ plan = "pro", hasKey = false } = {}) {
  const app = await renderApp({ user: { plan } });
  app.backend.addRoute(CHAT_ROUTE, () => ({ status: 200, body: streamGreeting() }));
  if (hasKey) await storeDefaultKey(app);
  await openSettingsItem("Models & Keys");
  return app;
}

async function fillNewKey() {
  await pressControl("Add a key");
  await enterText("Base URL", TEST_CREDENTIALS.baseUrl);
  await enterText("API key", TEST_CREDENTIALS.secret);
  await enterText("Model name", TEST_CREDENTIALS.model);
}

test("choosing a model stores it as the default", async () => {
  const { readLibrary } = await openModels({ plan: "free" });
  await pressControl(/^Large/, "radio");
  await waitFor(() => expect(screen.getByRole("radio", { name: /^Large/ })).toBeChecked());
  const { defaultModelRef } = await (await readLibrary()).preferences.getAll();
  expect(defaultModelRef).toBe("official:large");
});

test("a new key's secret is only in the secret store", async () => {
  const { device, backend, readLibrary } = await openModels();
  await fillNewKey();
  await pressControl("Save");
  await screen.findByRole("radio", { name: /^storyteller/ });
  const records = await (await readLibrary()).store.scan({ prefix: "" });
  expect([...device.secrets.values()]).toContain(TEST_CREDENTIALS.secret);
  expect(JSON.stringify([records, backend.requests])).not.toContain(TEST_CREDENTIALS.secret);
});

test("a plain HTTP base URL is refused beside its field", async () => {
  await openModels();
  await fillNewKey();
  await enterText("Base URL", "http://provider.inkfern.test/v1");
  await pressControl("Save");
  expect(await screen.findByText(/Use an https:\/\/ address/)).toBeOnTheScreen();
});

test("a failed test shows the provider's status and text", async () => {
  const { backend } = await openModels();
  const body = JSON.stringify({ error: { message: "You exceeded your <b>quota</b>." } });
  backend.addRoute(CHAT_ROUTE, () => ({ status: 429, body }));
  await fillNewKey();
  await pressControl("Test key");
  expect(await screen.findByText("You exceeded your <b>quota</b>.")).toBeOnTheScreen();
  expect(screen.getByText(/429/)).toBeOnTheScreen();
});

test("an edit hides the stored secret and keeps using it", async () => {
  const { backend } = await openModels({ hasKey: true });
  await pressControl("Edit storyteller");
  await pressControl("Test key");
  await screen.findByText("The key works");
  expect(screen.getByLabelText("API key")).toHaveDisplayValue("");
  const [{ headers }] = backend.getRequests(CHAT_ROUTE);
  expect(headers.authorization).toBe(`Bearer ${TEST_CREDENTIALS.secret}`);
});

test("an edit clears the last test result", async () => {
  await openModels({ hasKey: true });
  await pressControl("Edit storyteller");
  await pressControl("Test key");
  await screen.findByText("The key works");
  await enterText("Model name", "another");
  expect(screen.queryByText("The key works")).not.toBeOnTheScreen();
});

test.each(["Test key", "Browse models", "Save"])(
  "%s asks for the secret again after the base URL changes",
  async buttonName => {
    const { backend } = await openModels({ hasKey: true });
    await pressControl("Edit storyteller");
    await enterText("Base URL", "https://other.inkfern.test/v1");
    await pressControl(buttonName);
    expect(await screen.findByText("Enter your API key.")).toBeOnTheScreen();
    expect(JSON.stringify(backend.requests)).not.toContain(TEST_CREDENTIALS.secret);
  }
);

test("a model is found by searching a long list", async () => {
  const { backend } = await openModels();
  const data = Array.from({ length: 300 }, (_, index) => ({ id: `model-${index}` }));
  backend.addRoute("GET /v1/models", () => ({ data }));
  await fillNewKey();
  await pressControl("Browse models");
  await enterText("Search models", "299");
  await pressControl("model-299", "radio");
  expect(await screen.findByLabelText("Model name")).toHaveDisplayValue("model-299");
});

test("removing the default key asks for another default and selects none", async () => {
  await openModels({ hasKey: true });
  await pressControl("Edit storyteller");
  await pressControl("Remove key");
  await pressControl("Remove");
  expect(await screen.findByText(/a key that isn’t on this device/)).toBeOnTheScreen();
  expect(await screen.findByRole("radio", { name: /^Standard/ })).not.toBeChecked();
});

test("after Pro lapses, a stored key is listed and can be removed", async () => {
  const { device } = await openModels({ plan: "free", hasKey: true });
  await screen.findByText("Bring your own key with Pro");
  await pressControl("Remove storyteller");
  await pressControl("Remove");
  await screen.findByText("Key removed");
  expect([...device.secrets.values()]).not.toContain(TEST_CREDENTIALS.secret);
});
