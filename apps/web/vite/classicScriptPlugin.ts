import type { Plugin } from "vite";

const MODULE_SCRIPT_START = '<script type="module" crossorigin';

/**
 * Builds the app as one classic script. Chromium compiles such a script when the service worker
 * caches it; a module is compiled at each of its first loads, which delays the first screen.
 */
export function createClassicScriptPlugin(): Plugin {
  return {
    name: "inkfern:classic-script",
    apply: "build",
    config: () => ({
      build: {
        cssCodeSplit: false,
        modulePreload: false,
        rolldownOptions: {
          output: { format: "iife", strict: true },
          // The base of the image worker's URL; a classic script has no `import.meta`.
          transform: { define: { "import.meta.url": "location.href" } }
        }
      }
    }),
    transformIndexHtml: {
      order: "post",
      handler: html => html.replace(MODULE_SCRIPT_START, "<script defer")
    }
  };
}
