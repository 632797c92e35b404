import { ProviderKeyStore } from "@inkfern/core/providers";
import { pressControl, type renderApp } from "./renderApp";

export const TEST_CREDENTIALS = {
  provider: "openai",
  baseUrl: "https://provider.inkfern.test/v1",
  secret: "sk-test-0123456789",
  model: "storyteller",
  contextSize: 8192
} as const;

/** Opens the row of Settings whose name starts with `title`. */
export async function openSettingsItem(title: string) {
  await pressControl("Settings");
  await pressControl(new RegExp(`^${title}`));
}

/** Stores a key with `TEST_CREDENTIALS` as the default model, then restarts the app. */
export async function storeDefaultKey(app: Awaited<ReturnType<typeof renderApp>>) {
  const { database, preferences } = await app.readLibrary();
  const { secretStore } = app.services;
  const keys = new ProviderKeyStore({ database, secretStore, namespace: app.user.id });
  const { id } = await keys.save(TEST_CREDENTIALS);
  await preferences.set("defaultModelRef", `byok:${id}`);
  await app.restartApp();
}
