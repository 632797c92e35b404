import type { Persona } from "@inkfern/formats";
import { useListItems, usePreferences } from "../../hooks";
import { useLibrary } from "../../session";

export function useDefaultPersona(): Persona | undefined {
  const { defaultPersonaId } = usePreferences();
  return useListItems(useLibrary().personas.list).find(({ id }) => id === defaultPersonaId);
}
