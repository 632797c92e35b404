import { createRequire } from "node:module";

// The mobile workspace is CommonJS, and its named exports are invisible to an import statement.
export const { loadSampleCharacters } = createRequire(import.meta.url)(
  "../../../mobile/dev/samples/sampleCharacters.ts"
);
