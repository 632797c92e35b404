export const library = {
  search: "Search characters and tags",
  newCharacter: "New character",
  generate: "Generate with AI",
  noChats: "No chats yet",
  empty: {
    title: "Import a card or create one",
    message:
      "Bring PNG or JSON cards from your desktop. We make a copy and never change your files."
  }
} as const;
