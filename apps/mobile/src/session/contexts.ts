import type { Account, BackendClient } from "@inkfern/core/api";
import type { AppServices } from "@inkfern/core/platform";
import type { Library } from "@inkfern/core/storage";
import { createContext, useContext, type Context } from "react";
import { useStore } from "zustand";
import type { SessionStore } from "./sessionStore";

/** Everything that lives as long as one account is signed in. The object never changes. */
export interface AccountScope {
  services: AppServices;
  backend: BackendClient;
  library: Library;
  accountId: string;
  /** The storage namespace, which can be the id of an earlier account with the same address. */
  namespace: string;
  token: string;
  /** Aborted at sign-out. */
  signal: AbortSignal;
}

export const ServicesContext = createContext<AppServices | undefined>(undefined);
export const SessionContext = createContext<SessionStore | undefined>(undefined);
export const AccountScopeContext = createContext<AccountScope | undefined>(undefined);

function useRequiredContext<T>(context: Context<T | undefined>, contextName: string): T {
  const value = useContext(context);
  if (value === undefined) throw new Error(`No ${contextName} provider is mounted`);
  return value;
}

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, "ServicesContext");
}

export function useSessionStore(): SessionStore {
  return useRequiredContext(SessionContext, "SessionContext");
}

export function useAccountScope(): AccountScope {
  return useRequiredContext(AccountScopeContext, "AccountScopeContext");
}

export function useLibrary(): Library {
  return useAccountScope().library;
}

/** Undefined while signed out. The wallet has the current plan. */
export function useAccount(): Account | undefined {
  return useStore(useSessionStore(), ({ phase }) =>
    "account" in phase ? phase.account : undefined
  );
}

/** Returns a getter that creates one instance per signed-in account, on first use. */
export function defineAccountSingleton<T>(
  createInstance: (scope: AccountScope) => T
): (scope: AccountScope) => T {
  const instances = new WeakMap<AccountScope, T>();
  return scope => {
    const instance = instances.get(scope) ?? createInstance(scope);
    instances.set(scope, instance);
    return instance;
  };
}
