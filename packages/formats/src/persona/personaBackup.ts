import { createPersonaDraft, type Draft, type Persona } from "../entities";
import { count, createEnumCodec, numericRole, text } from "../fields/codecs";
import {
  createFieldTable,
  getRemainder,
  optional,
  readFields,
  writeFields
} from "../fields/fieldTable";
import { formatJsonFile, isObject, omitKeys, toObject, type JsonObject } from "../fields/json";
import type { PersonaItem } from "../library/items";
import { getExportName, getFileStem, normalizeName, toSafeFileName } from "../library/names";
import { assertItemCount, type ImportWarning } from "../library/problems";

const position = createEnumCodec([
  [0, "inPrompt"],
  [1, "inPrompt"],
  [2, "beforeAuthorsNote"],
  [3, "afterAuthorsNote"],
  [4, "atDepth"],
  [9, "none"]
]);

const DESCRIPTION_TABLE = createFieldTable(createPersonaDraft(), {
  description: optional("description", text),
  position: optional("position", position),
  depth: optional("depth", count),
  role: optional("role", numericRole)
});

export function readPersonaBackup(source: JsonObject): PersonaItem {
  const warnings: ImportWarning[] = [];
  const names = Object.entries(toObject(source.personas));
  assertItemCount(names.length);
  const descriptions = new Map(Object.entries(toObject(source.persona_descriptions)));
  const personas = names.map(([avatarFileName, name]) => {
    const raw = descriptions.get(avatarFileName);
    descriptions.delete(avatarFileName);
    const description = typeof raw === "string" ? { description: raw } : toObject(raw);
    const { values, remainder } = readFields(DESCRIPTION_TABLE, description);
    const extensions: JsonObject = { remainder, avatarFileName, lacksDescription: !raw };
    const draft = { ...values, name: text.decode(name) ?? "", extensions };
    return normalizeName(draft, getFileStem(avatarFileName), warnings);
  });
  const defaultIndex = names.findIndex(([fileName]) => fileName === source.default_persona);
  // The first persona carries what belongs to none: unknown keys and orphaned descriptions.
  if (personas[0]) {
    personas[0].extensions.backupRemainder = {
      ...omitKeys(source, defaultIndex === -1 ? ["personas"] : ["personas", "default_persona"]),
      persona_descriptions: Object.fromEntries(descriptions)
    };
  }
  return {
    kind: "persona",
    personas,
    defaultIndex: defaultIndex === -1 ? null : defaultIndex,
    warnings
  };
}

/** The key that identifies the persona in SillyTavern's backups and chats. */
export function getPersonaAvatarFileName(persona: Draft<Persona>): string {
  const { avatarFileName } = persona.extensions;
  return typeof avatarFileName === "string" ? avatarFileName : toSafeFileName(persona.name, "png");
}

function assignAvatarFileNames(personas: Draft<Persona>[]): string[] {
  const usedNames = new Set<string>();
  return personas.map(persona => {
    const preferredName = getPersonaAvatarFileName(persona);
    const stem = getFileStem(toSafeFileName(getFileStem(preferredName), "png"));
    // Callers write images under these names, so an imported one must not be a path.
    let fileName = /[/\\]|^\.*$/.test(preferredName) ? `${stem}.png` : preferredName;
    for (let number = 2; usedNames.has(fileName.toLowerCase()); number++) {
      fileName = `${stem}-${number}.png`;
    }
    usedNames.add(fileName.toLowerCase());
    return fileName;
  });
}

/**
 * `defaultIndex` is the index of the default persona in `personas`. The backup holds no images:
 * `avatarFileNames` gives, for each persona, the file name under which SillyTavern expects one.
 */
export function exportPersonaBackup(
  personas: Draft<Persona>[],
  defaultIndex: number | null
): { text: string; avatarFileNames: string[] } {
  const avatarFileNames = assignAvatarFileNames(personas);
  const backups = personas.map(({ extensions }) => extensions.backupRemainder).filter(isObject);
  const root = Object.fromEntries(backups.flatMap(backup => Object.entries(backup)));
  const names = new Map<string, string>();
  const descriptions = new Map(
    backups.flatMap(backup => Object.entries(toObject(backup.persona_descriptions)))
  );
  personas.forEach((persona, index) => {
    const fileName = avatarFileNames[index] ?? "";
    const description = writeFields(DESCRIPTION_TABLE, persona, getRemainder(persona));
    names.set(fileName, getExportName(persona));
    const isAbsent = persona.extensions.lacksDescription && Object.keys(description).length === 0;
    if (isAbsent) descriptions.delete(fileName);
    else descriptions.set(fileName, description);
  });
  const backup = {
    ...root,
    personas: Object.fromEntries(names),
    persona_descriptions: Object.fromEntries(descriptions),
    default_persona: avatarFileNames[defaultIndex ?? -1] ?? root.default_persona ?? null
  };
  return { text: formatJsonFile(backup), avatarFileNames };
}
