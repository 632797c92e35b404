import { completeSteps, createCharacterDraft, exportCharacterPng } from "@inkfern/formats";
import type { Character, Draft } from "@inkfern/formats";

export interface FixtureFile {
  name: string;
  bytes: Uint8Array;
}

export function createJsonFile(name: string, value: unknown): FixtureFile {
  return { name, bytes: Buffer.from(JSON.stringify(value)) };
}

export function createPngCard(
  name: string,
  fields: Partial<Draft<Character>> = {},
  avatarPng: Uint8Array | null = null
): FixtureFile {
  const character = createCharacterDraft({ name, firstMessage: `I am ${name}.`, ...fields });
  const bytes = completeSteps(
    exportCharacterPng({ character, lorebooks: [], scripts: [] }, avatarPng)
  );
  return { name: `${name}.png`, bytes };
}

/** `data` holds further fields of the card's `data` object, in the file's spelling. */
export function createJsonCard(name: string, data: object = {}) {
  const card = { spec: "chara_card_v2", spec_version: "2.0", data: { name, ...data } };
  return createJsonFile(`${name}.json`, card);
}

export function createWorldFile(name: string, entryCount = 1) {
  const entries = Array.from({ length: entryCount }, (_, uid) => [
    uid,
    { uid, key: [`key ${uid}`], content: `Lore ${uid} of ${name}` }
  ]);
  return createJsonFile(`${name}.json`, { entries: Object.fromEntries(entries) });
}

export function createScript(scriptName: string) {
  return { scriptName, findRegex: "/--/g", replaceString: "—", placement: [2] };
}

/** The messages alternate from the character to "Rowan". */
export function createChatFile(characterName: string, messageCount = 2, metadata = {}) {
  const messages = Array.from({ length: messageCount }, (_, index) => ({
    name: index % 2 === 0 ? characterName : "Rowan",
    is_user: index % 2 === 1,
    send_date: 1_700_000_000_000 + index * 60_000,
    mes: `Message ${index + 1}: 潮の音`
  }));
  const header = { user_name: "unused", character_name: "unused", chat_metadata: metadata };
  const text = [header, ...messages].map(line => JSON.stringify(line)).join("\n");
  return { name: `${characterName} - first night.jsonl`, bytes: Buffer.from(text) };
}
