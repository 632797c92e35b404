import { fileURLToPath } from "node:url";
import react from "@vitejs/plugin-react";
import { loadEnv, type UserConfig } from "vite";
import { parseApiBaseUrl } from "./apiBaseUrl.ts";
import { createWorkletsPlugin } from "./workletsPlugin.ts";

const WORKSPACE_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));
const DEFAULT_PORT = 5173;

const extensions = [
  ".web.tsx",
  ".web.ts",
  ".web.mjs",
  ".web.js",
  ".tsx",
  ".ts",
  ".mjs",
  ".js",
  ".jsx",
  ".json"
];
// react-native-toast-message publishes JSX in .js files.
const moduleTypes = { ".js": "jsx" } as const;

/** The settings that run React Native code in a browser, shared by both entry points. */
export function createBaseConfig(mode: string, defaultApiBaseUrl?: string): UserConfig {
  const environment = loadEnv(mode, WORKSPACE_DIRECTORY, ["VITE_", "WEB_"]);
  const apiBaseUrl = parseApiBaseUrl(environment.VITE_API_BASE_URL || defaultApiBaseUrl);
  const listenOptions = {
    host: "127.0.0.1",
    port: Number(environment.WEB_PORT || DEFAULT_PORT),
    strictPort: true
  };
  return {
    publicDir: `${WORKSPACE_DIRECTORY}public`,
    plugins: [createWorkletsPlugin(), react()],
    define: {
      __DEV__: JSON.stringify(mode !== "production"),
      global: "globalThis",
      "import.meta.env.VITE_API_BASE_URL": JSON.stringify(apiBaseUrl)
    },
    resolve: { alias: [{ find: /^react-native$/, replacement: "react-native-web" }], extensions },
    optimizeDeps: {
      rolldownOptions: { moduleTypes, resolve: { extensions }, plugins: [createWorkletsPlugin()] }
    },
    build: {
      sourcemap: "hidden",
      reportCompressedSize: false,
      // The screens are one chunk, as on the phone.
      chunkSizeWarningLimit: 4096,
      rolldownOptions: { moduleTypes, checks: { pluginTimings: false } }
    },
    server: listenOptions,
    preview: listenOptions
  };
}
