import type { PresetListItem } from "@inkfern/core/storage";
import { i18next } from "../../i18n";

type PresetSummary = Pick<PresetListItem, "temperature" | "contextSize" | "blockCount">;

export function describePreset({ temperature, contextSize, blockCount }: PresetSummary): string {
  const samplers = i18next.t("presets:summary", { temperature, contextSize });
  if (blockCount === 0) return samplers;
  return `${samplers} · ${i18next.t("presets:blockCount", { count: blockCount })}`;
}
