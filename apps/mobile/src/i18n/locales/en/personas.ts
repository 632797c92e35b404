export const personas = {
  list: {
    title: "Personas",
    create: "New persona",
    import: "Import personas",
    search: "Search personas",
    hint: "You play as your default persona unless a chat picks another."
  },
  empty: {
    title: "Who are you in the story?",
    message: "A persona gives characters your name and tells them who they’re talking to."
  },
  default: "Default",
  makeDefault: "Make default",
  noDescription: "No description",
  deleteMessage: "Chats that use it switch to your default persona. Their messages stay.",
  sheet: {
    title: "Play as",
    followDefault: "Your default persona",
    noDefault: "None chosen",
    manage: "Manage personas"
  },
  editor: {
    namePlaceholder: "What characters call you",
    description: "Description",
    descriptionPlaceholder: "Your looks, manner and history, as characters know them",
    isDefault: "Default persona",
    isDefaultHint: "Used unless a chat picks another",
    advancedHint: "Where the description goes in the prompt",
    position: "Position",
    positions: {
      inPrompt: "Before character",
      beforeAuthorsNote: "Above Author’s Note",
      afterAuthorsNote: "Below Author’s Note",
      atDepth: "In the chat",
      none: "Not sent"
    }
  }
} as const;
