import eslint from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/test/**", "apps/web/e2e/**"];
const SOURCE_FILES = ["{apps,packages}/*/{src,dev}/**/*.{ts,tsx}"];
const HERMES_FILES = ["apps/mobile/{src,dev}/**", "packages/*/src/**"];

const MISSING_ON_HERMES = {
  globals: [
    "TextDecoder",
    "structuredClone",
    "crypto",
    "Buffer",
    "ReadableStream",
    "FinalizationRegistry",
    "Iterator",
    "window",
    "document",
    "navigator",
    "location",
    "localStorage",
    "sessionStorage",
    "indexedDB",
    "DOMException"
  ],
  properties: [
    { property: "toSorted" },
    { property: "throwIfAborted" },
    { object: "AbortSignal", property: "any" },
    { object: "AbortSignal", property: "timeout" },
    { object: "Object", property: "groupBy" },
    { object: "Map", property: "groupBy" },
    { object: "Uint8Array", property: "fromBase64" },
    { object: "RegExp", property: "escape" },
    { object: "Intl", property: "Segmenter" },
    { object: "Intl", property: "RelativeTimeFormat" },
    { object: "Intl", property: "PluralRules" },
    { object: "Intl", property: "ListFormat" }
  ]
};

const FAILS_ONLY_ON_PHONES = [
  {
    selector:
      "JSXExpressionContainer > LogicalExpression[operator='&&'] > .left:matches([name=/[cC]ount$/], [property.name=/^length$|^size$|[cC]ount$/])",
    message: "A 0 outside <Text> throws on a phone. Compare the number."
  },
  {
    selector: "TemplateElement[value.raw=/text-transparent/]",
    message: "Android draws transparent text black. Use text-onImage/0."
  }
];

const STAND_INS = { regex: "/(dev|test)(/|$)", message: "Production code imports no stand-in." };
const HOSTS = { group: ["@inkfern/web", "@inkfern/mobile"], message: "Imports point one way." };
const REACT = { regex: "^react", message: "The packages are independent of React." };
const CORE = { regex: "^@inkfern/core", message: "formats does not depend on core." };
const ICON_ROOT = { regex: "^lucide-react-native$", message: "Import each icon by its path." };
const PHONE_ONLY = {
  regex:
    "^(react-native-(mmkv|keychain|share|zip-archive|nitro-.*|haptic-feedback)|@react-native-(documents|clipboard)/.*|@react-native-community/netinfo|@dr\\.pogodin/react-native-fs)$",
  message: "Only src/platform imports phone-only modules."
};
const FEATURE_INTERNALS = {
  regex:
    "^(\\.\\./)+(features/)?(auth|library|character|generator|import|chat|chat-list|memory|lorebooks|personas|presets|regex|quick-replies|models|wallet|settings|sync)/.",
  message: "Import another feature through its index."
};

function restrictImports(files, patterns) {
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [STAND_INS, ...patterns] }] }
  };
}

export default defineConfig(
  globalIgnores(["**/dist/", "**/generated/", "server/", "apps/mobile/{android,ios}/"]),
  eslint.configs.recommended,
  typescript.configs.strict,
  { files: ["**/*.{js,mjs}"], languageOptions: { globals: globals.node } },
  { files: ["**/*.js"], rules: { "@typescript-eslint/no-require-imports": "off" } },
  { files: TEST_FILES, rules: { "@typescript-eslint/no-non-null-assertion": "off" } },
  {
    files: SOURCE_FILES,
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "no-console": "error",
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true }
      ]
    }
  },
  {
    files: ["apps/*/{src,dev}/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" }
  },
  {
    files: HERMES_FILES,
    ignores: TEST_FILES,
    rules: {
      "no-restricted-globals": ["error", ...MISSING_ON_HERMES.globals],
      "no-restricted-properties": ["error", ...MISSING_ON_HERMES.properties],
      "no-restricted-syntax": ["error", ...FAILS_ONLY_ON_PHONES]
    }
  },
  restrictImports("packages/formats/src/**", [HOSTS, REACT, CORE]),
  restrictImports("packages/core/src/**", [HOSTS, REACT]),
  restrictImports("apps/mobile/src/**", [HOSTS, ICON_ROOT, PHONE_ONLY, FEATURE_INTERNALS]),
  restrictImports("apps/mobile/src/platform/**", [HOSTS]),
  restrictImports("apps/web/src/**", [PHONE_ONLY])
);
