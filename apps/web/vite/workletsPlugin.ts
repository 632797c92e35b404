import { createHash, randomUUID } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { transformAsync } from "@babel/core";
import type { Plugin } from "vite";

const WORKLET_PATHS = [
  /\/apps\/mobile\/(src|dev)\/.*\.tsx?$/,
  /\/node_modules\/@gorhom\/bottom-sheet\/.*\.(m?js|tsx?)$/,
  /\/node_modules\/react-native-(reanimated|worklets|gesture-handler|sortables|keyboard-controller)\/.*\.(m?js|tsx?)$/
];

// A worklet's source text is read only by the phone's UI runtime.
const COMPILER_OPTIONS = { omitNativeOnlyData: true };

const ROOT_DIRECTORY = fileURLToPath(new URL("../../..", import.meta.url));
const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, "node_modules/.cache/worklets");
const { version: compilerVersion } = createRequire(import.meta.url)(
  "react-native-worklets/package.json"
) as { version: string };

async function compileWorklets(source: string, filename: string): Promise<string> {
  const result = await transformAsync(source, {
    filename,
    babelrc: false,
    configFile: false,
    sourceMaps: true,
    parserOpts: { plugins: filename.endsWith(".ts") ? ["typescript"] : ["jsx", "typescript"] },
    plugins: [["react-native-worklets/plugin", COMPILER_OPTIONS]]
  });
  return JSON.stringify({ code: result?.code, map: result?.map });
}

/**
 * Compiles worklets as Metro does. Without it the build succeeds, but gestures do nothing.
 * Babel takes most of a build's time, so its results are cached by content.
 */
export function createWorkletsPlugin(): Plugin {
  return {
    name: "inkfern:worklets",
    enforce: "pre",
    transform: {
      filter: { id: WORKLET_PATHS, code: /worklet|reanimated|gesture-handler/ },
      async handler(source, filename) {
        const relativePath = path.relative(ROOT_DIRECTORY, filename);
        const settings = [compilerVersion, COMPILER_OPTIONS, process.env.NODE_ENV];
        const cacheKey = JSON.stringify([settings, relativePath, source]);
        const cachePath = path.join(
          CACHE_DIRECTORY,
          createHash("sha256").update(cacheKey).digest("hex")
        );
        if (!existsSync(cachePath)) {
          const temporaryPath = `${cachePath}.${randomUUID()}`;
          mkdirSync(CACHE_DIRECTORY, { recursive: true });
          writeFileSync(temporaryPath, await compileWorklets(source, filename));
          renameSync(temporaryPath, cachePath);
        }
        return JSON.parse(readFileSync(cachePath, "utf8")) as { code: string; map: string };
      }
    }
  };
}
