import type { LoreEntry } from "@inkfern/formats";
import type { ActivatedLore } from "../lore";
import { expandMacros, splitExampleBlocks, type MacroContext } from "../macros";
import { createSegments, toInjections, type Injection, type Segment } from "./segments";

/** Joins the texts of the entries for which `getKey` returns the same value other than null. */
function joinByKey(
  activated: ActivatedLore[],
  getKey: (entry: LoreEntry) => string | null
): Map<string, { entry: LoreEntry; text: string }> {
  const groups = new Map<string, { entry: LoreEntry; text: string }>();
  for (const { entry, text } of activated) {
    const key = getKey(entry);
    if (key === null || text.trim() === "") continue;
    const group = groups.get(key);
    groups.set(key, { entry, text: group ? `${group.text}\n${text}` : text });
  }
  return groups;
}

/** Makes outlet entries available to `{{outlet::name}}`. */
export function fillOutlets(activated: ActivatedLore[], macros: MacroContext): void {
  const outlets = joinByKey(activated, ({ position, outletName }) =>
    position === "outlet" ? outletName.trim() : null
  );
  for (const [name, { text }] of outlets) macros.outlets.set(name, text);
}

export function createLoreInjections(activated: ActivatedLore[]): Injection[] {
  const groups = joinByKey(activated, ({ position, depth, role }) =>
    position === "atDepth" ? `${depth}:${role}` : null
  );
  return [...groups.values()].flatMap(({ entry, text }) =>
    toInjections(createSegments("lore", text, entry.role), entry.depth)
  );
}

/** The one lore section, which holds every position except "atDepth" and "outlet". */
export function createLoreSection(
  activated: ActivatedLore[],
  format: string,
  macros: MacroContext
): Segment[] {
  const loreText = activated
    .flatMap(({ entry: { position }, text }) => {
      if (position === "atDepth" || position === "outlet" || text.trim() === "") return [];
      const isExample = position === "beforeExamples" || position === "afterExamples";
      return isExample ? splitExampleBlocks(text) : [text];
    })
    .join("\n");
  if (loreText === "") return [];
  const wrapper = format.includes("{0}") ? expandMacros(format, macros) : "{0}";
  return createSegments("lore", wrapper.split("{0}").join(loreText));
}
