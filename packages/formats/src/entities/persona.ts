import type { Draft, Entity, Extensions, Role, Speaker } from "./common";

export type PersonaPosition =
  "inPrompt" | "beforeAuthorsNote" | "afterAuthorsNote" | "atDepth" | "none";

export interface Persona extends Entity, Speaker {
  description: string;
  position: PersonaPosition;
  /** The injection depth, used only with the position "atDepth". */
  depth: number;
  role: Role;
  extensions: Extensions;
}

export function createPersonaDraft(fields: Partial<Draft<Persona>> = {}): Draft<Persona> {
  return {
    name: "",
    promptName: null,
    avatarId: null,
    description: "",
    position: "inPrompt",
    depth: 2,
    role: "system",
    extensions: {},
    ...fields
  };
}
