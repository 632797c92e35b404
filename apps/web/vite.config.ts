import { defineConfig, mergeConfig } from "vite";
import { VitePWA, type VitePWAOptions } from "vite-plugin-pwa";
import { createBaseConfig } from "./vite/baseConfig.ts";
import { createClassicScriptPlugin } from "./vite/classicScriptPlugin.ts";
import { createContentSecurityPolicyPlugin } from "./vite/contentSecurityPolicyPlugin.ts";

// The worker registers after the page has loaded, and caches only the build's own files.
// A new version waits until every tab has closed, so it never interrupts a chat.
const serviceWorkerOptions: Partial<VitePWAOptions> = {
  injectRegister: "script-defer",
  manifest: false,
  workbox: {
    clientsClaim: true,
    sourcemap: false,
    globPatterns: ["**/*.{html,js,css,svg,png,webmanifest}", "assets/inter-latin-wght-*.woff2"],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    // The fonts of other scripts are cached when a text first needs them.
    runtimeCaching: [{ urlPattern: /\/assets\/[^/]+\.woff2$/, handler: "CacheFirst" }]
  }
};

export default defineConfig(({ mode }) =>
  mergeConfig(createBaseConfig(mode), {
    plugins: [
      createClassicScriptPlugin(),
      createContentSecurityPolicyPlugin(),
      VitePWA(serviceWorkerOptions)
    ]
  })
);
