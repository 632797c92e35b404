import { getPersonaAvatarFileName, type Draft, type LibraryItem } from "@inkfern/formats";
import type { RegexScript } from "@inkfern/formats";
import type { ManifestEntry, ScriptFields } from "../exporting/manifest";

function restoreScripts(
  scripts: Draft<RegexScript>[],
  fields: ScriptFields[]
): Draft<RegexScript>[] {
  return scripts.map((script, index) => ({ ...script, ...fields[index] }));
}

/** Assigns the manifest's fields to the drafts of a parsed file. Links are left to the caller. */
export function restoreItem(item: LibraryItem, entry: ManifestEntry | undefined): LibraryItem {
  if (item.kind === "character" && entry?.kind === item.kind) {
    return {
      ...item,
      character: { ...item.character, ...entry.fields },
      hasAvatar: item.hasAvatar && entry.hasAvatar,
      // The embedded book is a merged copy of the linked lorebooks, which have files of their own.
      lorebook: null,
      lorebookName: null,
      scripts: restoreScripts(item.scripts, entry.scripts)
    };
  }
  if (item.kind === "lorebook" && entry?.kind === item.kind) {
    return { ...item, lorebook: { ...item.lorebook, ...entry.fields } };
  }
  if (item.kind === "preset" && entry?.kind === item.kind) {
    const scripts = restoreScripts(item.scripts, entry.scripts);
    const blocks = entry.hasBlocks ? item.preset.blocks : [];
    return { ...item, preset: { ...item.preset, ...entry.fields, blocks }, scripts };
  }
  if (item.kind === "regex" && entry?.kind === item.kind) {
    return { ...item, scripts: restoreScripts(item.scripts, entry.scripts) };
  }
  if (item.kind === "quickReply" && entry?.kind === item.kind) {
    return { ...item, quickReplySet: { ...item.quickReplySet, ...entry.fields } };
  }
  if (item.kind === "persona" && entry?.kind === item.kind) {
    const fields = new Map(entry.personas.map(persona => [persona.avatarFileName, persona.fields]));
    const personas = item.personas.map(persona => ({
      ...persona,
      ...fields.get(getPersonaAvatarFileName(persona))
    }));
    return { ...item, personas };
  }
  if (item.kind === "chat" && entry?.kind === item.kind) {
    return { ...item, settings: { ...item.settings, ...entry.fields }, summary: entry.summary };
  }
  return item;
}
