import { getFileStem, getPromptName, MAX_NAME_LENGTH, truncateText } from "@inkfern/formats";
import type { ImportCandidate, ImportScan } from "./importTypes";
import { createNameSets, toNameKey, type LibraryNames } from "./libraryNames";

/** A null `id` is a blank character that the import creates for the chat. */
export interface ChatCharacter {
  id: string | null;
  name: string;
}

export interface ImportChoices {
  deselectedIds: ReadonlySet<string>;
  /** The characters that the user chose, by candidate id. */
  chatCharacters: ReadonlyMap<string, ChatCharacter>;
}

export interface PlannedItem {
  candidate: ImportCandidate;
  /** False for a deselected item, and for a chat without a character. */
  isIncluded: boolean;
  /** `candidate.names`, suffixed where they are taken. */
  names: string[];
  character?: ChatCharacter;
}

export interface ImportPlan {
  scan: ImportScan;
  items: PlannedItem[];
  /** The characters that a chat can belong to: the included ones, then the library's. */
  characters: { id: string; name: string; avatarId?: string | null; candidate?: ImportCandidate }[];
}

export function createDefaultChoices({ candidates }: ImportScan): ImportChoices {
  const optionalIds = candidates.filter(({ isOptional }) => isOptional).map(({ id }) => id);
  return { deselectedIds: new Set(optionalIds), chatCharacters: new Map() };
}

function getCharacterName({ details }: ImportCandidate): string | null {
  return details.kind === "chat" ? details.characterName : null;
}

/** The blank character that is offered for a chat. */
export function suggestNewCharacter(chat: ImportCandidate): ChatCharacter {
  const name = getCharacterName(chat)?.trim() || getFileStem(chat.source.name);
  return { id: null, name: truncateText(name, MAX_NAME_LENGTH) };
}

/** Also assigns `character` to the unmatched chats that name the same speaker as `chat`. */
export function chooseChatCharacter(
  plan: ImportPlan,
  choices: ImportChoices,
  chat: ImportCandidate,
  character: ChatCharacter
): ImportChoices {
  const speakerName = getCharacterName(chat);
  const chatCharacters = new Map(choices.chatCharacters).set(chat.id, character);
  for (const item of plan.items) {
    const hasSameSpeaker = speakerName !== null && getCharacterName(item.candidate) === speakerName;
    if (hasSameSpeaker && !item.character) chatCharacters.set(item.candidate.id, character);
  }
  const deselectedIds = new Set(choices.deselectedIds);
  deselectedIds.delete(chat.id);
  return { deselectedIds, chatCharacters };
}

/** Derives what an import with `choices` adds: the final names and each chat's character. */
export function planImport(
  scan: ImportScan,
  libraryNames: LibraryNames,
  { deselectedIds, chatCharacters }: ImportChoices
): ImportPlan {
  const nameSets = createNameSets(libraryNames);
  const items = scan.candidates.map((candidate): PlannedItem => {
    const { kind } = candidate.details;
    const isIncluded = !deselectedIds.has(candidate.id);
    const names =
      isIncluded && kind !== "chat"
        ? candidate.names.map(name => nameSets[kind].addUnique(name))
        : candidate.names;
    return { candidate, isIncluded, names };
  });

  const imported = items
    .filter(({ candidate, isIncluded }) => isIncluded && candidate.details.kind === "character")
    .map(({ candidate, names: [name = ""] }) => ({
      id: candidate.id,
      name,
      promptName: candidate.names[0] ?? null,
      candidate
    }));
  const characters: ImportPlan["characters"] = [...imported, ...libraryNames.character];
  const byId = new Map(characters.map(character => [character.id, character]));
  // Later pairs win: the first card of this import, then an exact name, then a suffixed one.
  const byName = new Map(
    [
      ...libraryNames.character.map(character => [getPromptName(character), character] as const),
      ...libraryNames.character.map(character => [character.name, character] as const),
      ...imported.map(character => [getPromptName(character), character] as const).reverse()
    ].map(([name, character]) => [toNameKey(name), character])
  );

  function findCharacter(chat: ImportCandidate): ChatCharacter | undefined {
    const chosen = chatCharacters.get(chat.id);
    if (chosen?.id === null) return chosen;
    const match =
      byId.get(chosen?.id ?? "") ??
      byId.get(chat.characterId ?? "") ??
      byName.get(toNameKey(getCharacterName(chat) ?? ""));
    return match && { id: match.id, name: match.name };
  }

  const matchedItems = items.map(item => {
    if (item.candidate.details.kind !== "chat") return item;
    const character = findCharacter(item.candidate);
    return { ...item, character, isIncluded: item.isIncluded && character !== undefined };
  });
  return { scan, items: matchedItems, characters };
}
