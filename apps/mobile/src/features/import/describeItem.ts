import type { ImportProblem, ItemDetails, PlannedItem } from "@inkfern/core/importing";
import type { ImportWarning, PresetType } from "@inkfern/formats";
import { i18next } from "../../i18n";

const t = i18next.getFixedT(null, "importing");

const SEPARATOR = " · ";
const MAX_LISTED_NAME_COUNT = 3;
const MAX_LISTED_WARNING_COUNT = 5;
const BYTES_PER_MEGABYTE = 1024 * 1024;

const PRESET_TYPE_KEYS = {
  chatCompletion: "details.preset",
  masterExport: "details.preset",
  textCompletion: "details.samplerPreset",
  novelAi: "details.samplerPreset",
  systemPrompt: "details.systemPrompt"
} as const satisfies Record<PresetType, string>;

export function joinNames(names: readonly string[]): string {
  const listed = names.slice(0, MAX_LISTED_NAME_COUNT).join(", ");
  const count = names.length - MAX_LISTED_NAME_COUNT;
  return count > 0 ? t("details.andMore", { names: listed, count }) : listed;
}

function listDetails(details: ItemDetails): (string | false)[] {
  const describeScripts = (count: number): string | false =>
    count > 0 && t("details.scripts", { count });
  switch (details.kind) {
    case "character":
      return [
        t("details.card", { version: details.specVersion }),
        details.greetingCount > 0 && t("details.greetings", { count: details.greetingCount }),
        details.entryCount > 0 && t("details.loreEntries", { count: details.entryCount }),
        describeScripts(details.scriptCount)
      ];
    case "lorebook":
      return [t("details.lorebook"), t("details.entries", { count: details.entryCount })];
    case "persona":
      return [t("details.personas", { count: details.personaCount })];
    case "preset":
      return [
        t(PRESET_TYPE_KEYS[details.presetType]),
        details.blockCount > 0 && t("details.blocks", { count: details.blockCount }),
        describeScripts(details.scriptCount)
      ];
    case "regex":
      return [describeScripts(details.scriptCount)];
    case "quickReply":
      return [t("details.quickReplySet"), t("details.replies", { count: details.replyCount })];
    case "chat":
      return [t("details.messages", { count: details.messageCount })];
  }
}

/** `note` follows the details, for example a chat's title. */
export function describeDetails(details: ItemDetails, note = ""): string {
  return [...listDetails(details), note].filter(Boolean).join(SEPARATOR);
}

function describeWarning(warning: ImportWarning): string {
  switch (warning.code) {
    case "valueClamped":
      return t("warnings.valueClamped", { ...warning, field: t(`presetFields.${warning.field}`) });
    case "linesSkipped":
    case "entriesSkipped":
      return t(`warnings.${warning.code}`, { count: warning.count });
    case "invalidPattern":
      return t("warnings.invalidPattern", { scriptName: warning.scriptName });
    case "nameTruncated":
      return t("warnings.nameTruncated", { maxLength: warning.maxLength });
    default:
      return t(`warnings.${warning.code}`);
  }
}

/** What the user should know before adding the item, one sentence each. */
export function listNotices({ candidate, names, character }: PlannedItem): string[] {
  const renamedCount = names.filter((name, index) => name !== candidate.names[index]).length;
  const notices = [
    candidate.details.kind === "chat" && !character && t("chat.needsCharacter"),
    character?.id === null && t("chat.createsCharacter"),
    renamedCount > 0 && t("warnings.renamed", { count: renamedCount }),
    ...candidate.warnings.slice(0, MAX_LISTED_WARNING_COUNT).map(describeWarning)
  ];
  return [...new Set(notices.filter(notice => notice !== false))];
}

export function getPlannedTitle({ candidate: { details }, names, character }: PlannedItem): string {
  if (details.kind !== "chat") return joinNames(names);
  const name = character?.name ?? details.characterName;
  return name ? t("chat.title", { name }) : t("chat.unknownTitle");
}

export function describeProblem(problem: ImportProblem): string {
  switch (problem.cause) {
    case "tooLarge":
      return t("problems.tooLarge", { megabytes: problem.maxBytes / BYTES_PER_MEGABYTE });
    case "tooDeeplyNested":
      return t("problems.tooDeeplyNested", { maxDepth: problem.maxDepth });
    case "tooManyEntries":
    case "tooManyItems":
      return t(`problems.${problem.cause}`, { maxCount: problem.maxCount });
    case "unsupported":
      return t("problems.unsupported", { kind: t(`unsupportedKinds.${problem.kind}`) });
    default:
      return t(`problems.${problem.cause}`);
  }
}
