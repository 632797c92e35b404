import type { Character, Draft } from "@inkfern/formats";
import type { Control } from "react-hook-form";

export interface CharacterFieldsProps {
  control: Control<Draft<Character>>;
}
