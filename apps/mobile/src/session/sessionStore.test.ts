import { openSession } from "../../test/openSession";

test("a request that the deletion itself revokes does not expire the session", async () => {
  const { backend, store, account } = await openSession();
  backend.addRoute("POST /account/delete", async () => {
    backend.sessions.clear();
    await expect(store.getState().backend.getWallet()).rejects.toThrow("unauthorized");
    return account;
  });
  const endReasons = [];
  store.subscribe(({ phase }) => endReasons.push(phase.end?.reason));
  await store.getState().deleteAccount({ shouldEraseDevice: false });
  expect(endReasons).toEqual(["deleted"]);
});

test("a deletion with a revoked token expires the session", async () => {
  const { backend, store } = await openSession();
  backend.sessions.clear();
  await expect(store.getState().deleteAccount({ shouldEraseDevice: true })).rejects.toThrow();
  expect(store.getState().phase).toEqual({ status: "signedOut", end: { reason: "expired" } });
});
