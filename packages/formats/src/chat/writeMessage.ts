import type { Swipe } from "../entities";
import { getRemainder, decodeFields, writeFields } from "../fields/fieldTable";
import { isObject, setPath, toArray, toObject, type JsonObject } from "../fields/json";
import type { ImportedMessage } from "../library/items";
import {
  computeFingerprint,
  getRole,
  MESSAGE_TABLE,
  NARRATOR_TYPE,
  SWIPE_INFO_TABLE,
  type SwipeRecord
} from "./messageFields";

const EMPTY_SWIPE: Swipe = { text: "", reasoning: "" };
const NO_SWIPES: SwipeRecord = { fingerprints: [], activeSwipe: 0 };

/** Returns each swipe's index in the imported file, or -1 for a swipe that was added since. */
function findSourceIndexes(swipes: Swipe[], fingerprints: number[]): number[] {
  const unclaimed: (number | null)[] = [...fingerprints];
  const claimIndex = (index: number): number => {
    if (typeof unclaimed[index] !== "number") return -1;
    unclaimed[index] = null;
    return index;
  };
  // A swipe without a match was edited if the imported swipe at its index has no match either.
  return swipes
    .map((swipe, index) => {
      const fingerprint = computeFingerprint(swipe);
      return claimIndex(unclaimed[index] === fingerprint ? index : unclaimed.indexOf(fingerprint));
    })
    .map((sourceIndex, index) => (sourceIndex === -1 ? claimIndex(index) : sourceIndex));
}

function writeSwipeInfos(swipes: Swipe[], sourceInfos: unknown[], sendDate: unknown): unknown[] {
  return swipes.map((swipe, index) => {
    const info = sourceInfos[index];
    const base = isObject(info) ? info : { send_date: sendDate, extra: {} };
    return writeFields(SWIPE_INFO_TABLE, swipe, base);
  });
}

function createBase(message: ImportedMessage, fallbackName: string): JsonObject {
  return {
    name: message.name || fallbackName,
    is_user: message.role === "user",
    is_system: false,
    send_date: new Date(message.createdAt ?? 0).toISOString(),
    mes: "",
    extra: {}
  };
}

/** `fallbackName` names the speaker of a message that was written without a name. */
export function writeMessage(message: ImportedMessage, fallbackName: string): JsonObject {
  const { activeSwipe, role } = message;
  const remainder = getRemainder(message);
  const base = { ...(remainder ?? createBase(message, fallbackName)) };
  const original = decodeFields(MESSAGE_TABLE, base);
  const record = (message.extensions.swipeRecord as SwipeRecord | undefined) ?? NO_SWIPES;
  const shownSwipe = message.swipes[activeSwipe] ?? EMPTY_SWIPE;
  const isListed = message.swipes.length > 1 || record !== NO_SWIPES;
  const swipes = isListed ? [...message.swipes] : [];
  const sourceIndexes = findSourceIndexes(swipes, record.fingerprints);
  const keepsSwipes =
    swipes.length === record.fingerprints.length &&
    sourceIndexes.every((sourceIndex, index) => sourceIndex === index);
  const keepsActiveSwipe = !isListed || sourceIndexes[activeSwipe] === record.activeSwipe;
  const keepsText = shownSwipe.text === original.text;

  if (record.listedSwipe && keepsActiveSwipe && keepsText) swipes[activeSwipe] = record.listedSwipe;
  const importedInfos = toArray(base.swipe_info);
  const sourceInfos = sourceIndexes.map(sourceIndex => importedInfos[sourceIndex]);
  if (keepsSwipes && importedInfos.length > 0) {
    base.swipe_info = importedInfos.map((info, index) => {
      const swipe = swipes[index];
      return swipe && isObject(info) ? writeFields(SWIPE_INFO_TABLE, swipe, info) : info;
    });
  }
  const needsInfos = !keepsActiveSwipe && swipes.some(({ reasoning }) => reasoning !== "");
  if (!keepsSwipes || needsInfos) {
    base.swipe_info = writeSwipeInfos(swipes, sourceInfos, base.send_date);
  }
  if (!keepsActiveSwipe) {
    base.extra = { ...toObject(base.extra), ...toObject(toObject(sourceInfos[activeSwipe]).extra) };
  }
  // SillyTavern shows `display_text` in place of `mes`, which would hide the edit.
  if (!keepsText && "display_text" in toObject(base.extra)) {
    setPath(base, ["extra", "display_text"], undefined);
  }
  if (getRole(base) !== role) {
    base.is_user = role === "user";
    setPath(base, ["extra", "type"], role === "system" ? NARRATOR_TYPE : undefined);
  }

  const keepsSwipeId = keepsSwipes && keepsActiveSwipe;
  if (isListed && !keepsSwipeId) base.swipe_id = activeSwipe;
  const values = {
    name: message.name || original.name,
    hidden: message.hidden,
    text: shownSwipe.text,
    reasoning: shownSwipe.reasoning,
    swipeTexts: swipes.map(({ text }) => text),
    swipeId: keepsSwipeId ? original.swipeId : activeSwipe
  };
  return writeFields(MESSAGE_TABLE, values, base);
}
