import { providerConnectionSchema, type ProviderConnection } from "./providerKeySchema";

type ProviderAddress = Pick<ProviderConnection, "provider" | "baseUrl">;

/** Whether `edited`, as typed into a form, still reaches the server that `stored` does. */
export function hasSameAddress(edited: ProviderAddress, stored: ProviderAddress): boolean {
  const baseUrl = providerConnectionSchema.shape.baseUrl.safeParse(edited.baseUrl).data;
  return edited.provider === stored.provider && baseUrl === stored.baseUrl;
}

/** Fills an empty secret with the stored one, but only for the address that it was saved with. */
export function withStoredSecret<Values extends ProviderConnection>(
  edited: Values,
  stored: ProviderConnection | undefined
): Values {
  const canReuseSecret = edited.secret.trim() === "" && stored && hasSameAddress(edited, stored);
  return canReuseSecret ? { ...edited, secret: stored.secret } : edited;
}
