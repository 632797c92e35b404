import { createCharacterDraft, createChatDraft, createMessageDraft } from "@inkfern/formats";
import { openLibrary, type Library, type LibraryOptions } from "../src/storage";
import { identityImageResizer, MemoryFileStore } from "./memoryFileStore";
import { MemoryKeyValueStore } from "./memoryKeyValueStore";

export function openMemoryLibrary(options: Partial<LibraryOptions> = {}) {
  return openLibrary({
    store: new MemoryKeyValueStore(),
    files: new MemoryFileStore(),
    imageResizer: identityImageResizer,
    ...options
  });
}

/** Stores a character and a chat whose `texts` alternate from the character to the user. */
export async function seedChat(library: Library, texts: string[] = []) {
  const character = await library.characters.create(createCharacterDraft({ name: "Mira" }));
  const chat = await library.chats.create(createChatDraft({ characterId: character.id }));
  await library.messages.insert(
    texts.map((text, index) =>
      createMessageDraft(text, {
        chatId: chat.id,
        index,
        ...(index % 2 === 0 ? { role: "assistant", name: "Mira" } : { role: "user", name: "User" })
      })
    )
  );
  return { character, chat };
}
