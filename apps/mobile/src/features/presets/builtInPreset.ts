import { createPresetDraft, type Draft, type Preset } from "@inkfern/formats";
import { i18next } from "../../i18n";

/** Identifies the built-in preset in lists and URLs. It is never stored. */
export const BUILT_IN_PRESET_ID = "built-in";

export function createBuiltInPreset(): Preset {
  const draft = createPresetDraft({ name: i18next.t("presets:builtInName") });
  return { ...draft, id: BUILT_IN_PRESET_ID, createdAt: 0, updatedAt: 0 };
}

export function createBuiltInCopy(): Draft<Preset> {
  return createPresetDraft({ name: i18next.t("presets:builtInCopyName") });
}
