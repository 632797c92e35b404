import type { Extensions } from "../entities";
import { readFields } from "../fields/fieldTable";
import { isObject, toArray, toObject, type JsonObject } from "../fields/json";
import type { ImportedMessage } from "../library/items";
import {
  computeFingerprint,
  getRole,
  MESSAGE_TABLE,
  SWIPE_INFO_TABLE,
  type SwipeRecord
} from "./messageFields";
import { parseSendDate } from "./sendDate";

export function readMessage(source: JsonObject, index: number): ImportedMessage {
  const { values, remainder } = readFields(MESSAGE_TABLE, source);
  const extensions: Extensions = { remainder };
  const shownSwipe = { text: values.text, reasoning: values.reasoning };
  const infos = toArray(source.swipe_info).slice();
  const swipes = values.swipeTexts.map((text, swipeIndex) => {
    const info = infos[swipeIndex];
    if (!isObject(info)) return { text, reasoning: "" };
    const { values, remainder } = readFields(SWIPE_INFO_TABLE, info);
    infos[swipeIndex] = remainder;
    return { text, reasoning: values.reasoning };
  });
  if (infos.length > 0) remainder.swipe_info = infos;

  const activeSwipe = Math.max(0, Math.min(values.swipeId, swipes.length - 1));
  const listedSwipe = swipes[activeSwipe];
  if (listedSwipe && (source.mes ?? null) === null) shownSwipe.text = listedSwipe.text;
  swipes[activeSwipe] = shownSwipe;
  // Export detects an edit by comparing with the text, so these two cases keep it.
  let keepsText = "display_text" in toObject(source.extra);
  if (listedSwipe) {
    const record: SwipeRecord = { fingerprints: swipes.map(computeFingerprint), activeSwipe };
    const hasOtherReasoning =
      isObject(infos[activeSwipe]) && listedSwipe.reasoning !== shownSwipe.reasoning;
    if (listedSwipe.text !== shownSwipe.text || hasOtherReasoning) {
      record.listedSwipe = listedSwipe;
      keepsText = true;
    }
    extensions.swipeRecord = record;
  }
  if (keepsText) Object.assign(remainder, { mes: source.mes, extra: source.extra });

  return {
    index,
    role: getRole(source),
    name: values.name,
    swipes,
    activeSwipe,
    hidden: values.hidden,
    status: "done",
    createdAt: parseSendDate(source.send_date),
    extensions
  };
}
