import type { Draft, Preset } from "@inkfern/formats";
import type { Control } from "react-hook-form";

export type PresetValues = Draft<Preset> & { isActive: boolean | null };

export interface PresetFieldsProps {
  control: Control<PresetValues>;
}
