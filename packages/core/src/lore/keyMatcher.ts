import type { LoreScanSource } from "@inkfern/formats";
import { expandField, expandMacros } from "../macros";
import type {
  ActivatedLore,
  ActivationReason,
  LoreDefaults,
  LoreInput,
  MatchLocation
} from "./loreTypes";
import { prepareKey, type PreparedEntry, type PreparedKey } from "./prepareLorebook";
import { NOT_FOUND, ScanText } from "./scanText";

const FIELDS_BY_SOURCE = {
  personaDescription: "persona",
  characterDescription: "description",
  characterPersonality: "personality",
  characterDepthPrompt: "depthPrompt",
  scenario: "scenario",
  creatorNotes: "creatorNotes"
} as const;

/** Matches keys against the messages, the card fields and the content of activated entries. */
export class KeyMatcher {
  private readonly messageText: ScanText;
  private readonly fieldTexts = new Map<LoreScanSource, ScanText>();
  private readonly expandedKeys = new Map<PreparedKey, PreparedKey>();
  private readonly recursionSources: ActivatedLore[] = [];
  private recursionText: ScanText | null = null;

  constructor(
    private readonly input: LoreInput,
    private readonly defaults: LoreDefaults
  ) {
    this.messageText = new ScanText(input.messages.map(({ text }) => text));
  }

  allowsRecursion({ lorebook }: PreparedEntry): boolean {
    return lorebook.recursiveScanning ?? this.defaults.recursiveScanning;
  }

  addRecursionSources(sources: ActivatedLore[]): void {
    this.recursionSources.push(...sources);
    this.recursionText = new ScanText(this.recursionSources.map(({ text }) => text));
  }

  /** Returns null unless a primary key matches and the secondary-key logic holds. */
  matchEntry(prepared: PreparedEntry): ActivationReason | null {
    for (const key of prepared.keys) {
      const location = this.locateKey(key, prepared);
      if (!location) continue;
      if (!this.satisfiesSecondaryKeys(prepared)) return null;
      return { type: "key", key: this.expandKey(key).text, location };
    }
    return null;
  }

  /** The number of matched keys, which decides an inclusion group with scoring. */
  scoreEntry(prepared: PreparedEntry): number {
    const { secondaryKeyLogic } = prepared.entry;
    const isPositiveLogic = secondaryKeyLogic === "andAny" || secondaryKeyLogic === "andAll";
    const keys = isPositiveLogic ? [...prepared.keys, ...prepared.secondaryKeys] : prepared.keys;
    return this.countMatches(keys, prepared);
  }

  private countMatches(keys: PreparedKey[], prepared: PreparedEntry): number {
    return keys.filter(key => this.locateKey(key, prepared)).length;
  }

  private satisfiesSecondaryKeys(prepared: PreparedEntry): boolean {
    const keyCount = prepared.secondaryKeys.length;
    if (keyCount === 0) return true;
    const matchCount = this.countMatches(prepared.secondaryKeys, prepared);
    switch (prepared.entry.secondaryKeyLogic) {
      case "andAny":
        return matchCount > 0;
      case "andAll":
        return matchCount === keyCount;
      case "notAny":
        return matchCount === 0;
      case "notAll":
        return matchCount < keyCount;
    }
  }

  private locateKey(key: PreparedKey, prepared: PreparedEntry): MatchLocation | null {
    const scanDepth = prepared.entry.scanDepth ?? prepared.lorebook.scanDepth ?? Infinity;
    if (scanDepth <= 0) return null;

    const depth = this.findSegment(this.messageText, key, prepared, scanDepth);
    const message = depth === NOT_FOUND ? undefined : this.input.messages[depth];
    if (message) {
      return { type: "message", messageId: message.id, messageIndex: message.index, depth };
    }
    for (const field of prepared.entry.scanSources) {
      if (this.findSegment(this.getFieldText(field), key, prepared, Infinity) !== NOT_FOUND) {
        return { type: "field", field };
      }
    }
    if (!this.recursionText || !this.allowsRecursion(prepared)) return null;
    const sourceIndex = this.findSegment(this.recursionText, key, prepared, Infinity);
    const source = sourceIndex === NOT_FOUND ? undefined : this.recursionSources[sourceIndex];
    return source ? { type: "recursion", entry: source.entry } : null;
  }

  private findSegment(
    scanText: ScanText,
    sourceKey: PreparedKey,
    { entry, lorebook }: PreparedEntry,
    segmentCount: number
  ): number {
    const key = this.expandKey(sourceKey);
    const { pattern } = key;
    if (pattern) {
      const owner = { type: "loreKey", name: lorebook.name, source: sourceKey.text } as const;
      const findOffset = (text: string): number | undefined =>
        this.input.guard.findMatches(pattern, owner, text)[0]?.start;
      return scanText.findPattern(key.text, segmentCount, findOffset);
    }
    if (key.text === "") return NOT_FOUND;
    const segmentIndex = scanText.findPlainKey(
      key,
      entry.caseSensitive ?? this.defaults.caseSensitive,
      entry.matchWholeWords ?? this.defaults.matchWholeWords
    );
    return segmentIndex < segmentCount ? segmentIndex : NOT_FOUND;
  }

  private expandKey(key: PreparedKey): PreparedKey {
    if (!key.hasMacro) return key;
    const expandedKey =
      this.expandedKeys.get(key) ?? prepareKey(expandMacros(key.text, this.input.macros));
    this.expandedKeys.set(key, expandedKey);
    return expandedKey;
  }

  private getFieldText(source: LoreScanSource): ScanText {
    const scanText =
      this.fieldTexts.get(source) ??
      new ScanText([expandField(FIELDS_BY_SOURCE[source], this.input.macros)]);
    this.fieldTexts.set(source, scanText);
    return scanText;
  }
}
