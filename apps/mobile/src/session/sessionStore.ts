import {
  BackendError,
  createBackendClient,
  type Account,
  type BackendClient
} from "@inkfern/core/api";
import type { AppServices } from "@inkfern/core/platform";
import { openLibrary } from "@inkfern/core/storage";
import { createStore, type StoreApi } from "zustand";
import { openAccountStorage, type AccountStorage } from "./accountStorage";
import type { AccountScope } from "./contexts";
import { preloadLists } from "./preloadLists";

export const SESSION_SECRET_NAME = "session";

interface Session {
  token: string;
  account: Account;
}

/** Why the last session ended. */
export type SessionEnd =
  | { reason: "expired" | "signedOut" }
  | { reason: "deleted"; account: Account; deviceData: "kept" | "erased" | "erasureFailed" };

type SessionPhase =
  | { status: "loading" }
  | { status: "failed"; error: unknown }
  | { status: "signedOut"; end?: SessionEnd }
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
  /** Starts the deletion's grace period and signs out. A refused request changes nothing. */
  deleteAccount: (options: { shouldEraseDevice: boolean }) => Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(services: AppServices): SessionStore {
  let token: string | undefined;
  let scopeController = new AbortController();
  let storage: AccountStorage | undefined;
  // A deletion revokes the token, so other requests can be refused before its response arrives.
  let isDeletionInFlight = false;

  return createStore<SessionState>()(setState => {
    const backend = createBackendClient({
      baseUrl: services.apiBaseUrl,
      getToken: () => token,
      onUnauthorized: () => {
        if (token && !isDeletionInFlight) void closeSession({ reason: "expired" });
      }
    });

    async function openSession(session: Session): Promise<void> {
      const { account } = session;
      token = session.token;
      if (account.deletionRequestedAt) {
        return setState({ phase: { status: "deletionPending", account } });
      }
      storage = await openAccountStorage(services, account);
      const { namespace, store, files } = storage;
      const library = await openLibrary({ store, files, imageResizer: services.imageResizer });
      await preloadLists(library);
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

    async function closeSession(end: SessionEnd): Promise<void> {
      token = undefined;
      scopeController.abort();
      setState({ phase: { status: "signedOut", end } });
      await services.secretStore.remove(SESSION_SECRET_NAME);
    }

    async function requestDeletion(): Promise<Account> {
      isDeletionInFlight = true;
      try {
        return await backend.deleteAccount();
      } catch (error) {
        const isUnauthorized = error instanceof BackendError && error.code === "unauthorized";
        if (isUnauthorized) await closeSession({ reason: "expired" });
        throw error;
      } finally {
        isDeletionInFlight = false;
      }
    }

    /** Stops the account's screens and background work first, so that nothing syncs the erasure. */
    async function eraseDevice(): Promise<"erased" | "erasureFailed"> {
      token = undefined;
      scopeController.abort();
      setState({ phase: { status: "loading" } });
      try {
        await storage?.erase();
        return "erased";
      } catch {
        return "erasureFailed";
      }
    }

    return {
      phase: { status: "loading" },
      backend,

      async restoreSession() {
        try {
          const json = await services.secretStore.read(SESSION_SECRET_NAME);
          if (json) await openSession(JSON.parse(json) as Session);
          else setState({ phase: { status: "signedOut" } });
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
        await closeSession({ reason: "signedOut" });
      },

      async deleteAccount({ shouldEraseDevice }) {
        const account = await requestDeletion();
        const deviceData = shouldEraseDevice ? await eraseDevice() : "kept";
        await closeSession({ reason: "deleted", account, deviceData });
      }
    };
  });
}
