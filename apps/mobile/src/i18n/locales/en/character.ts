export const character = {
  newTitle: "New character",
  title: "Character",
  startChat: "Start chat",
  profile: {
    title: "Name, picture and tags",
    name: "Name",
    namePlaceholder: "What are they called?",
    tags: "Tags",
    tagsPlaceholder: "Add a tag"
  },
  avatar: {
    choose: "Choose picture",
    change: "Change picture",
    remove: "Remove",
    tooLarge: "That picture is over {{megabytes}} MB. Choose a smaller one.",
    unreadable: "That file isn’t a picture Inkfern can read. Try a PNG or JPEG."
  },
  description: { label: "Description", placeholder: "Who they are, how they look, what they want" },
  greetings: {
    title: "First message",
    hint: "Each new chat opens with it. Swipe to reach the alternates.",
    placeholder: "How the story opens",
    more: "+{{count}} more",
    alternate: "Alternate greeting {{number}}",
    add: "Add alternate greeting",
    remove: "Remove greeting {{number}}",
    removeTitle: "Remove alternate greeting {{number}}?",
    removeMessage: "Its text is gone once you save."
  },
  traits: {
    title: "Personality and scenario",
    personality: "Personality",
    personalityPlaceholder: "A few words on their temperament",
    scenario: "Scenario",
    scenarioPlaceholder: "Where and when the story starts"
  },
  lorebooks: "Linked lorebooks",
  prompts: {
    title: "Prompts and examples",
    examples: "Example messages",
    examplesPlaceholder: "Sample dialogue, each scene after <START>",
    system: "System prompt",
    systemPlaceholder: "Replaces the preset’s prompt",
    postHistory: "Post-history instructions",
    postHistoryPlaceholder: "Sent after the last message",
    note: "Character’s note",
    notePlaceholder: "A reminder placed inside the chat history",
    noteDepth: "Note depth",
    noteDepthHint: "Messages from the end",
    noteRole: "Note is sent as"
  },
  credits: {
    title: "Creator and notes",
    hint: "Never sent to the model.",
    creator: "Creator",
    version: "Version",
    notes: "Creator’s notes",
    notesPlaceholder: "Tips for whoever uses this card"
  },
  scripts: {
    title: "Run this card’s regex scripts",
    count_one: "{{count}} script came with the card",
    count_other: "{{count}} scripts came with the card"
  },
  permanentTokens: "About {{tokens}} of this card go with every message.",
  chats: { title: "Chats", untitled: "Chat from {{date}}", showAll: "Show all {{count}} chats" },
  export: {
    png: "Export PNG",
    pngHint: "The picture with the card inside",
    json: "Export JSON",
    jsonHint: "The card’s text only"
  },
  duplicated: "Saved a copy as {{name}}",
  deletion: {
    title: "Delete {{name}}?",
    message_zero: "The character is removed from your library. Linked lorebooks stay.",
    message_one: "Their chat is deleted too. Linked lorebooks stay. This can’t be undone.",
    message_other:
      "Their {{count}} chats are deleted too. Linked lorebooks stay. This can’t be undone.",
    done: "Deleted {{name}}"
  }
} as const;
