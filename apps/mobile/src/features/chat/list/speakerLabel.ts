import type { Character, Message } from "@inkfern/formats";
import { i18next } from "../../../i18n";

export function getSpeakerLabel({ role, name }: Message, character: Character): string {
  if (name !== "") return name;
  if (role === "assistant") return character.name;
  return i18next.t(role === "user" ? "chat:message.you" : "chat:message.narrator");
}
