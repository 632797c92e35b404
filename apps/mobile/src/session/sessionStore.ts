import { createBackendClient, type Account, type BackendClient } from "@inkfern/core/api";
import type { AppServices } from "@inkfern/core/platform";
import { migrateStore, openLibrary, resolveAccountNamespace } from "@inkfern/core/storage";
import { createStore, type StoreApi } from "zustand";
import type { AccountScope } from "./contexts";

export const SESSION_SECRET_NAME = "session";

interface Session {
  token: string;
  account: Account;
}

export type SessionPhase =
  | { status: "loading" }
  | { status: "failed"; error: unknown }
  | { status: "signedOut"; hasExpired: boolean }
  | { status: "deletionPending"; account: Account }
  | { status: "signedIn"; account: Account; scope: AccountScope };

interface SessionState {
  phase: SessionPhase;
  backend: BackendClient;
  /** Opens the stored session without a request, so that the app starts offline. */
  restoreSession: () => Promise<void>;
  signIn: (email: string, code: string) => Promise<void>;
  /** Cancels a pending account deletion and opens the account. */
  restoreAccount: () => Promise<void>;
  /** Keeps the account's data on the device. */
  signOut: () => Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(services: AppServices): SessionStore {
  let token: string | undefined;
  let scopeController = new AbortController();

  return createStore<SessionState>()(setState => {
    const backend = createBackendClient({
      baseUrl: services.apiBaseUrl,
      getToken: () => token,
      onUnauthorized: () => {
        if (token) void closeSession({ hasExpired: true });
      }
    });

    async function openSession(session: Session): Promise<void> {
      const { account } = session;
      token = session.token;
      if (account.deletionRequestedAt) {
        return setState({ phase: { status: "deletionPending", account } });
      }
      const deviceStore = services.openKeyValueStore("device");
      await migrateStore(deviceStore);
      const namespace = await resolveAccountNamespace(deviceStore, account);
      const library = await openLibrary({
        store: services.openKeyValueStore(namespace),
        files: services.openFileStore(namespace),
        imageResizer: services.imageResizer
      });
      scopeController = new AbortController();
      const { signal } = scopeController;
      signal.addEventListener("abort", () => library.database.close());
      const accountId = account.id;
      const scope = { services, backend, library, accountId, namespace, token, signal };
      setState({ phase: { status: "signedIn", account, scope } });
    }

    async function saveAndOpenSession(session: Session): Promise<void> {
      await services.secretStore.write(SESSION_SECRET_NAME, JSON.stringify(session));
      await openSession(session);
    }

    async function closeSession({ hasExpired }: { hasExpired: boolean }): Promise<void> {
      token = undefined;
      scopeController.abort();
      setState({ phase: { status: "signedOut", hasExpired } });
      await services.secretStore.remove(SESSION_SECRET_NAME);
    }

    return {
      phase: { status: "loading" },
      backend,

      async restoreSession() {
        try {
          const json = await services.secretStore.read(SESSION_SECRET_NAME);
          if (json) await openSession(JSON.parse(json) as Session);
          else setState({ phase: { status: "signedOut", hasExpired: false } });
        } catch (error) {
          setState({ phase: { status: "failed", error } });
        }
      },

      async signIn(email, code) {
        await saveAndOpenSession(await backend.verifyCode(email, code));
      },

      async restoreAccount() {
        const account = await backend.restoreAccount();
        if (token) await saveAndOpenSession({ token, account });
      },

      async signOut() {
        // An offline device still signs out: it deletes the only copy of the token.
        await backend.signOut().catch(() => undefined);
        await closeSession({ hasExpired: false });
      }
    };
  });
}
