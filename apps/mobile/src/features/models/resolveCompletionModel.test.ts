import { TEST_CREDENTIALS } from "../../../test/accountScreens";
import { openSession } from "../../../test/openSession";
import { getProviderKeyStore } from "./providerKeys";
import { resolveCompletionModel } from "./resolveCompletionModel";

async function setUpDefaultKey(plan) {
  const { scope, user } = await openSession();
  user.plan = plan;
  const { id } = await getProviderKeyStore(scope).save(TEST_CREDENTIALS);
  await scope.library.preferences.set("defaultModelRef", `byok:${id}`);
  return { scope, user, keyId: id };
}

test("without a default, the catalog's first model is used", async () => {
  const { scope } = await openSession();
  expect(await resolveCompletionModel(scope, null)).toMatchObject({ name: "Standard" });
});

test("a default key costs no gems", async () => {
  const { scope } = await setUpDefaultKey("pro");
  const { client } = await resolveCompletionModel(scope, null);
  expect(client.gemCosts).toEqual({ reply: 0, summary: 0 });
});

test("a key on the Free plan does not fall back to gems", async () => {
  const { scope } = await setUpDefaultKey("free");
  expect(await resolveCompletionModel(scope, null)).toMatchObject({ problem: "pro_lapsed" });
});

test("a renewal that the stored wallet lacks unlocks the key", async () => {
  const { scope, user } = await setUpDefaultKey("free");
  await resolveCompletionModel(scope, null);
  user.plan = "pro";
  expect(await resolveCompletionModel(scope, null)).toMatchObject({ source: "byok" });
});

test("a removed key does not fall back to gems", async () => {
  const { scope, keyId } = await setUpDefaultKey("pro");
  await getProviderKeyStore(scope).remove(keyId);
  expect(await resolveCompletionModel(scope, null)).toMatchObject({ problem: "key_missing" });
});

test("a retired model is not replaced by one with another price", async () => {
  const { scope } = await openSession();
  const model = await resolveCompletionModel(scope, "official:retired");
  expect(model).toMatchObject({ problem: "model_retired" });
});

test("a first start without the server has no model", async () => {
  const { scope, backend } = await openSession();
  backend.isOffline = true;
  const model = await resolveCompletionModel(scope, null);
  expect(model).toMatchObject({ problem: "server_unreachable" });
});
