import type { Character, ImportWarning, LibraryItem, PresetType } from "@inkfern/formats";
import type { Manifest, ManifestEntry } from "../exporting/manifest";
import type { ImportSource } from "./importSource";
import type { ImportFailure } from "./problems";

export type ItemKind = LibraryItem["kind"];

/** One data directory inside an archive. Paths are relative to it. */
export interface ArchiveRoot {
  /** The id that the entity at `path` has once it is stored. */
  getId(path: string): string;
  getSource(path: string): ImportSource | undefined;
  preferences: Manifest["preferences"] | undefined;
}

export interface ImportFile {
  /** Also the id of the entity that the file adds, unless it holds personas or regex scripts. */
  id: string;
  source: ImportSource;
  root?: ArchiveRoot;
  entry?: ManifestEntry;
  /** For a chat in an archive: the id of the character file that it belongs to. */
  characterId?: string;
  /** Whether the item starts deselected. */
  isOptional?: boolean;
}

export interface FileListing {
  files: ImportFile[];
  failures: ImportFailure[];
  /** The number of archive entries that hold no library item, such as themes and thumbnails. */
  ignoredCount: number;
}

export type ItemDetails =
  | {
      kind: "character";
      specVersion: Character["specVersion"];
      hasAvatar: boolean;
      greetingCount: number;
      entryCount: number;
      scriptCount: number;
    }
  | { kind: "lorebook"; entryCount: number }
  | { kind: "persona"; personaCount: number }
  | { kind: "preset"; presetType: PresetType; blockCount: number; scriptCount: number }
  | { kind: "regex"; scriptCount: number }
  | { kind: "quickReply"; replyCount: number }
  | { kind: "chat"; messageCount: number; characterName: string | null };

/** What the preview keeps of a readable file. Its content is read again when it is saved. */
export interface ImportCandidate extends ImportFile {
  /** A chat's title, or one name for each entity. */
  names: string[];
  details: ItemDetails;
  warnings: ImportWarning[];
}

export interface ImportScan extends Omit<FileListing, "files"> {
  candidates: ImportCandidate[];
  pickedFileCount: number;
}

export interface ImportProgress {
  fileName: string;
  fileIndex: number;
  fileCount: number;
  /** From 0 to 1, over all files. */
  fraction: number;
}

export interface JobOptions {
  signal?: AbortSignal;
  onProgress?: (progress: ImportProgress) => void;
}

export interface AddedItem {
  candidate: ImportCandidate;
  /** The stored entities of the candidate's kind. */
  entities: { id: string; name: string }[];
  /** The number of regex scripts that are scoped to the entity. */
  scriptCount: number;
  /** The persona that the file marks as its default. */
  defaultPersonaId?: string;
}

export interface ImportResult {
  added: AddedItem[];
  /** Deselected items, chats without a character, and the items left after a cancellation. */
  skippedCount: number;
  failures: ImportFailure[];
  isCancelled: boolean;
}
