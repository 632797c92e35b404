import { API_URL, MODEL_URL } from "./addresses";

export interface AccountState {
  dailyGems?: number;
  purchasedGems?: number;
  proExpiresAt?: string | null;
  lastClaimDate?: string | null;
  deletionRequestedAt?: string | null;
}

export function getDateInDays(dayCount: number) {
  return new Date(Date.now() + dayCount * 86_400_000).toISOString();
}

async function fetchJson(url: string, init?: RequestInit) {
  const response = await fetch(url, init);
  if (!response.ok) throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
  return response.json();
}

function postJson(route: string, body: object) {
  const headers = { "Content-Type": "application/json" };
  return fetchJson(API_URL + route, { method: "POST", headers, body: JSON.stringify(body) });
}

/** Creates the account when it does not exist. */
export function setAccountState(email: string, state: AccountState) {
  return postJson("/dev/accounts", { email, ...state });
}

export async function readSignInCode(email: string) {
  return (await fetchJson(`${API_URL}/dev/outbox?${new URLSearchParams({ email })}`)).code;
}

/** Reads an authenticated route, such as "/wallet", in a session of its own. */
export async function fetchAsUser(email: string, route: string) {
  const { token } = await postJson("/dev/sessions", { email });
  return fetchJson(API_URL + route, { headers: { Authorization: `Bearer ${token}` } });
}

/** The recent requests to the stand-in model whose body has `text`. */
export async function findModelRequests(text: string) {
  const query = new URLSearchParams({ contains: text });
  return (await fetchJson(`${MODEL_URL}/requests?${query}`)).requests;
}
