import type { PRESET_RANGES } from "../entities";
import { isObject, type JsonObject } from "../fields/json";
import { MAX_ITEM_COUNT } from "./limits";

/** A problem that did not prevent the import. The app translates `code`. */
export type ImportWarning =
  | { code: "valueClamped"; field: keyof typeof PRESET_RANGES; original: number; value: number }
  | { code: "credentialsRemoved"; fields: string[] }
  | { code: "sectionsNotApplied"; sections: string[] }
  | { code: "linesSkipped"; count: number; firstLineNumber: number }
  | { code: "entriesSkipped"; count: number }
  | { code: "invalidPattern"; scriptName: string }
  | { code: "nameTruncated"; maxLength: number }
  | { code: "nameMissing"; name: string }
  | { code: "ccv3Corrupt" };

export type UnsupportedKind =
  | "instructTemplate"
  | "contextTemplate"
  | "reasoningTemplate"
  | "masterExport"
  | "charx"
  | "byaf"
  | "zipArchive"
  | "yamlCard"
  | "koboldLiteChat"
  | "characterAiChat"
  | "oobaboogaChat"
  | "agnaiChat"
  | "risuChat";

/** The reason why nothing in a file can be imported. The app translates `cause`. */
export type ImportError =
  | {
      cause:
        "noCharacterData" | "notPng" | "corruptPng" | "emptyFile" | "invalidJson" | "unknownFormat";
    }
  | { cause: "tooLarge"; maxBytes: number }
  | { cause: "tooDeeplyNested"; maxDepth: number }
  | { cause: "tooManyItems"; maxCount: number }
  | { cause: "unsupported"; kind: UnsupportedKind };

export class FormatError extends Error {
  readonly detail: ImportError;

  constructor(detail: ImportError) {
    super(`Unreadable file: ${JSON.stringify(detail)}`);
    this.name = "FormatError";
    this.detail = detail;
  }
}

export function assertItemCount(itemCount: number): void {
  if (itemCount > MAX_ITEM_COUNT) {
    throw new FormatError({ cause: "tooManyItems", maxCount: MAX_ITEM_COUNT });
  }
}

/** Returns the objects in `values`. Reports the other values, except null. */
export function selectObjects(values: unknown[], warnings: ImportWarning[]): JsonObject[] {
  assertItemCount(values.length);
  const count = values.filter(value => value !== null && !isObject(value)).length;
  if (count > 0) warnings.push({ code: "entriesSkipped", count });
  return values.filter(isObject);
}
