import { getFileStem, getPersonaAvatarFileName } from "@inkfern/formats";
import type { CharacterItem, Draft, LibraryItem, Persona, PersonaItem } from "@inkfern/formats";
import type { RegexScope, RegexScript } from "@inkfern/formats";
import { getNextOrder } from "../editing";
import { ARCHIVE_LAYOUT } from "../exporting/manifest";
import type { ImportSource } from "./importSource";
import type { AddedItem, ImportCandidate } from "./importTypes";
import type { ItemWriter, SaveContext } from "./itemWriter";
import { readSourceBytes } from "./parseSource";
import { toImportProblem } from "./problems";

export interface ItemJob extends SaveContext {
  candidate: ImportCandidate;
  writer: ItemWriter;
}

export type SavedEntities = Omit<AddedItem, "candidate">;

function toSavedEntities(entities: AddedItem["entities"], scriptCount = 0): SavedEntities {
  return { entities: entities.map(({ id, name }) => ({ id, name })), scriptCount };
}

function addScripts(
  { library, writer }: ItemJob,
  scripts: Draft<RegexScript>[],
  scope: RegexScope,
  firstOrder = 0
): RegexScript[] {
  return scripts.map(script => {
    const draft = { ...script, scope, order: firstOrder + script.order };
    return writer.addEntity(library.regexScripts, writer.reserveName("regex", draft));
  });
}

function linkCardLorebooks(job: ItemJob, { lorebook, lorebookName }: CharacterItem): string[] {
  const { library, links, writer, candidate } = job;
  const { root, entry } = candidate;
  if (entry?.kind === "character") return links.findAllByPath(root, entry.lorebookPaths);
  // In a data directory, SillyTavern uses the linked file; the embedded book is a copy of it.
  const worldPath = lorebookName && `${ARCHIVE_LAYOUT.lorebooks}/${lorebookName}.json`;
  const worldId = links.findByPath(root, worldPath);
  if (worldId) return [worldId];
  if (!lorebook) return links.findLorebooks(lorebookName);
  return [writer.addEntity(library.lorebooks, writer.reserveName("lorebook", lorebook)).id];
}

async function saveCharacter(
  job: ItemJob,
  item: CharacterItem,
  bytes: Uint8Array
): Promise<SavedEntities> {
  const { library, writer, candidate } = job;
  const avatarId = item.hasAvatar ? await writer.storeImage(bytes) : null;
  const lorebookIds = linkCardLorebooks(job, item);
  addScripts(job, item.scripts, { type: "character", ownerId: candidate.id });
  const draft = writer.reserveName("character", { ...item.character, avatarId, lorebookIds });
  const character = writer.addEntity(library.characters, draft, candidate.id);
  await writer.commit();
  return toSavedEntities([character], item.scripts.length);
}

/** An unreadable picture is reported, and its persona is stored without one. */
async function storePersonaImage(job: ItemJob, image?: ImportSource): Promise<string | null> {
  if (!image) return null;
  const bytes = await readSourceBytes(image).catch((error: unknown) => {
    job.imageFailures.push({ fileName: image.name, problem: toImportProblem(error) });
  });
  return bytes ? job.writer.storeImage(bytes) : null;
}

async function savePersonas(job: ItemJob, item: PersonaItem): Promise<SavedEntities> {
  const { library, links, writer, candidate } = job;
  const { root, entry } = candidate;
  const restoredPersonas = entry?.kind === "persona" ? entry.personas : [];
  const paths = new Map(restoredPersonas.map(({ avatarFileName, path }) => [avatarFileName, path]));
  const personas: Persona[] = [];
  for (const persona of item.personas) {
    const fileName = getPersonaAvatarFileName(persona);
    const path = paths.get(fileName) ?? `${ARCHIVE_LAYOUT.personaAvatars}/${fileName}`;
    const avatarId = await storePersonaImage(job, root?.getSource(path));
    const draft = writer.reserveName("persona", { ...persona, avatarId });
    const id = paths.has(fileName) ? root?.getId(path) : undefined;
    personas.push(writer.addEntity(library.personas, draft, id));
  }
  await writer.commit();
  for (const persona of personas) links.addPersona(persona);
  return { ...toSavedEntities(personas), defaultPersonaId: personas[item.defaultIndex ?? -1]?.id };
}

async function saveGlobalScripts(
  job: ItemJob,
  scripts: Draft<RegexScript>[]
): Promise<SavedEntities> {
  const nextOrder = getNextOrder(await job.library.regexScripts.list.getAll(), { type: "global" });
  const entities = addScripts(job, scripts, { type: "global" }, nextOrder);
  await job.writer.commit();
  return toSavedEntities(entities);
}

/** Stores a parsed item of any kind except a chat. `bytes` are the file's. */
export async function saveItem(
  job: ItemJob,
  item: Exclude<LibraryItem, { kind: "chat" }>,
  bytes: Uint8Array
): Promise<SavedEntities> {
  const { library, links, writer, candidate } = job;
  switch (item.kind) {
    case "character":
      return saveCharacter(job, item, bytes);
    case "persona":
      return savePersonas(job, item);
    case "regex":
      return saveGlobalScripts(job, item.scripts);
    case "lorebook": {
      const draft = writer.reserveName("lorebook", item.lorebook);
      const lorebook = writer.addEntity(library.lorebooks, draft, candidate.id);
      await writer.commit();
      links.addLorebook(lorebook.id, [item.lorebook.name, getFileStem(candidate.source.name)]);
      return toSavedEntities([lorebook]);
    }
    case "preset": {
      addScripts(job, item.scripts, { type: "preset", ownerId: candidate.id });
      const draft = writer.reserveName("preset", item.preset);
      const preset = writer.addEntity(library.presets, draft, candidate.id);
      await writer.commit();
      return toSavedEntities([preset], item.scripts.length);
    }
    case "quickReply": {
      const draft = writer.reserveName("quickReply", item.quickReplySet);
      const set = writer.addEntity(library.quickReplySets, draft, candidate.id);
      await writer.commit();
      return toSavedEntities([set]);
    }
  }
}
