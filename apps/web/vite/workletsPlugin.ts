import { transformAsync } from "@babel/core";
import type { Plugin } from "vite";

const WORKLET_PATHS = [
  /\/apps\/mobile\/(src|dev)\/.*\.tsx?$/,
  /\/node_modules\/@gorhom\/bottom-sheet\/.*\.(m?js|tsx?)$/,
  /\/node_modules\/react-native-(reanimated|worklets|gesture-handler|sortables|keyboard-controller)\/.*\.(m?js|tsx?)$/
];

/** Compiles worklets as Metro does. Without it the build succeeds, but gestures do nothing. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: "inkfern:worklets",
    enforce: "pre",
    transform: {
      filter: { id: WORKLET_PATHS, code: /worklet|reanimated|gesture-handler/ },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith(".ts") ? ["typescript"] : ["jsx", "typescript"]
          },
          plugins: ["react-native-worklets/plugin"]
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      }
    }
  };
}
