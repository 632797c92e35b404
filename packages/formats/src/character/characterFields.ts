import { createCharacterDraft, type Character, type Draft, type Role } from "../entities";
import {
  commaList,
  count,
  namedRole,
  nonEmptyText,
  text,
  textList,
  type Codec
} from "../fields/codecs";
import { createFieldTable, optional, required, type Location } from "../fields/fieldTable";

interface CharacterValues extends Draft<Character> {
  depthPromptText: string;
  depthPromptDepth: number;
  depthPromptRole: Role;
}

/** A V1 field is under `data` and mirrored at the root. `gradioKeys` are Pygmalion's names. */
function locateV1Field(key: string, ...gradioKeys: string[]): Location<string>[] {
  return [
    required(`data.${key}`, text),
    required(key, text),
    ...gradioKeys.map(gradioKey => optional(gradioKey, text))
  ];
}

function locateV2Field<Value>(key: string, codec: Codec<Value>): Location<Value>[] {
  return [required(`data.${key}`, codec), optional(key, codec)];
}

export function toCharacterValues(character: Draft<Character>): CharacterValues {
  const { text, depth, role } = character.depthPrompt;
  return { ...character, depthPromptText: text, depthPromptDepth: depth, depthPromptRole: role };
}

export function fromCharacterValues(values: CharacterValues): Draft<Character> {
  const { depthPromptText: text, depthPromptDepth: depth, depthPromptRole: role, ...rest } = values;
  return { ...rest, depthPrompt: { text, depth, role } };
}

export const CHARACTER_TABLE = createFieldTable(toCharacterValues(createCharacterDraft()), {
  name: [
    required("data.name", nonEmptyText),
    required("name", nonEmptyText),
    optional("char_name", text)
  ],
  description: locateV1Field("description", "char_persona"),
  personality: locateV1Field("personality"),
  scenario: locateV1Field("scenario", "world_scenario"),
  firstMessage: locateV1Field("first_mes", "char_greeting"),
  exampleMessages: locateV1Field("mes_example", "example_dialogue"),
  creatorNotes: [...locateV2Field("creator_notes", text), optional("creatorcomment", text)],
  systemPrompt: locateV2Field("system_prompt", text),
  postHistory: locateV2Field("post_history_instructions", text),
  alternateGreetings: locateV2Field("alternate_greetings", textList),
  tags: locateV2Field("tags", commaList),
  creator: locateV2Field("creator", text),
  characterVersion: locateV2Field("character_version", text),
  depthPromptText: optional("data.extensions.depth_prompt.prompt", text),
  depthPromptDepth: optional("data.extensions.depth_prompt.depth", count),
  depthPromptRole: optional("data.extensions.depth_prompt.role", namedRole)
});
