import crc32 from "crc-32";
import { z } from "zod";
import type { Role, Swipe } from "../entities";
import {
  boolean,
  count,
  createCodec,
  createPrimitiveCodec,
  text,
  textSchema
} from "../fields/codecs";
import { createFieldTable, optional, required } from "../fields/fieldTable";
import { toObject, type JsonObject } from "../fields/json";

export const NARRATOR_TYPE = "narrator";
const FINGERPRINT_SAMPLE_LENGTH = 16;

/** Chub wraps each text as `{message}`. */
const messageTextSchema = z.union([
  textSchema,
  z.object({ message: textSchema }).transform(({ message }) => message)
]);

const messageText = createPrimitiveCodec("string", messageTextSchema, { blank: "" });
const swipeTexts = createCodec(z.array(messageTextSchema.catch("")), { blank: [] });

export const MESSAGE_TABLE = createFieldTable(
  { name: "", hidden: false, text: "", reasoning: "", swipeTexts: [] as string[], swipeId: 0 },
  {
    name: optional("name", text),
    hidden: optional("is_system", boolean),
    text: required("mes", messageText),
    reasoning: optional("extra.reasoning", text),
    swipeTexts: optional("swipes", swipeTexts),
    swipeId: optional("swipe_id", count)
  }
);

export const SWIPE_INFO_TABLE = createFieldTable(
  { reasoning: "" },
  { reasoning: optional("extra.reasoning", text) }
);

/** What export needs to restore a message's swipes, kept in its `extensions`. */
export interface SwipeRecord {
  /** One per imported swipe. They find each swipe's `swipe_info` item after additions or removals. */
  fingerprints: number[];
  activeSwipe: number;
  /** The active swipe as `swipes` and `swipe_info` gave it, where the message's root differed. */
  listedSwipe?: Swipe;
}

/** Samples the end of the text only, so that a long chat is not hashed in full. */
export function computeFingerprint({ text }: Swipe): number {
  return crc32.str(`${text.length}:${text.slice(-FINGERPRINT_SAMPLE_LENGTH)}`);
}

export function getRole(source: JsonObject): Role {
  if (toObject(source.extra).type === NARRATOR_TYPE) return "system";
  return source.is_user && boolean.decode(source.is_user) ? "user" : "assistant";
}

export function getMemory(source: JsonObject): string {
  const { memory } = toObject(source.extra);
  return typeof memory === "string" ? memory : "";
}
