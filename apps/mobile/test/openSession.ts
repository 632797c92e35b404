import { createSessionStore, SESSION_SECRET_NAME } from "../src/session/sessionStore";
import { FakeBackend } from "./FakeBackend";
import { createMemoryServices } from "./memoryServices";

/** A signed-in session on in-memory services, without any screen. */
export async function openSession() {
  const { services } = createMemoryServices();
  const backend = new FakeBackend().install();
  const session = backend.createSession("reader@inkfern.test");
  await services.secretStore.write(SESSION_SECRET_NAME, JSON.stringify(session));
  const store = createSessionStore(services);
  await store.getState().restoreSession();
  const { phase } = store.getState();
  if (phase.status !== "signedIn") throw new Error(`The session's status is "${phase.status}"`);
  const { account, scope } = phase;
  return { backend, store, account, scope, user: backend.getUser(account.email) };
}
