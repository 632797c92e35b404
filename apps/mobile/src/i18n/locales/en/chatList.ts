export const chatList = {
  search: "Search chats and messages",
  importChat: "Import JSONL",
  you: "You: ",
  draft: "Draft: ",
  noMessages: "No messages yet",
  deletedCharacter: "Deleted character",
  empty: {
    title: "No chats yet",
    message: "Pick a character to begin a story, or bring a chat from SillyTavern.",
    openLibrary: "Choose a character"
  },
  results: {
    chats: "Chats",
    messages: "Messages",
    searching: "Searching messages…",
    capped: "These are the newest {{count}} matches. Add a word to narrow them down."
  },
  menu: { export: "Export JSONL", rename: "Rename" },
  rename: {
    title: "Rename chat",
    label: "Title",
    hint: "Leave it empty to show the character’s name."
  },
  deletion: {
    title: "Delete “{{title}}”?",
    message: "Its messages and summary are deleted for good. The character stays in your library.",
    done: "Deleted “{{title}}”"
  }
} as const;
