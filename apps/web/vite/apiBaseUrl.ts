const LOOPBACK_HOSTS = ["localhost", "127.0.0.1"];

/** Validates VITE_API_BASE_URL and returns it without a trailing slash. */
export function parseApiBaseUrl(value: string | undefined): string {
  const url = URL.parse(value ?? "");
  const isLoopback = url?.protocol === "http:" && LOOPBACK_HOSTS.includes(url.hostname);
  if (!url || !(url.protocol === "https:" || isLoopback)) {
    throw new Error(
      `VITE_API_BASE_URL must be an https:// URL, or http:// on a loopback host; got "${value ?? ""}"`
    );
  }
  return (url.origin + url.pathname).replace(/\/$/, "");
}
