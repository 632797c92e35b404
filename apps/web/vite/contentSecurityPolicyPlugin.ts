import type { Plugin } from "vite";

const LOOPBACK_SOURCES = ["http", "ws"].flatMap(scheme => [
  `${scheme}://localhost:*`,
  `${scheme}://127.0.0.1:*`
]);

const DIRECTIVES = {
  "default-src": ["'none'"],
  "script-src": ["'self'"],
  // react-native-web and the navigation and animation libraries create style elements.
  "style-src": ["'self'", "'unsafe-inline'"],
  "font-src": ["'self'"],
  "img-src": ["'self'", "blob:", "data:", "https:"],
  // Users choose their own model providers, so no list of hosts is possible.
  "connect-src": ["'self'", "blob:", "https:", "wss:", ...LOOPBACK_SOURCES],
  "manifest-src": ["'self'"],
  "worker-src": ["'self'"],
  "base-uri": ["'none'"],
  "form-action": ["'none'"]
};

/** Puts the policy in the page, so that it holds on any static host and offline. */
export function createContentSecurityPolicyPlugin(): Plugin {
  const content = Object.entries(DIRECTIVES)
    .map(([name, sources]) => [name, ...sources].join(" "))
    .join("; ");
  return {
    name: "inkfern:content-security-policy",
    // Vite's development server injects inline scripts.
    apply: "build",
    transformIndexHtml: () => [
      { tag: "meta", attrs: { "http-equiv": "Content-Security-Policy", content } }
    ]
  };
}
