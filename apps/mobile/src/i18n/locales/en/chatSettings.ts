export const chatSettings = {
  title: "Chat Settings",
  chatTitle: "Title",
  persona: "Persona",
  preset: "Preset",
  model: "Model",
  lorebooks: "Lorebooks",
  none: "None",
  followsDefault: "Your default",
  lorebooksHint: "Added to the character’s own",
  note: {
    label: "Author’s Note",
    placeholder: "Steer the story: tone, pace, or something to keep in mind.",
    advancedHint: "Where and how often the note is sent",
    position: "Position",
    positions: {
      atDepth: "In the history",
      afterSystemPrompt: "After the system prompt",
      beforeSystemPrompt: "Before the system prompt"
    },
    depth: "Depth",
    depthHint: "Messages from the end",
    interval: "Interval",
    intervalHint: "1 sends it with each of your messages, 0 never"
  },
  overrides: {
    scenario: "Scenario for this chat",
    systemPrompt: "System prompt for this chat",
    exampleMessages: "Example messages for this chat",
    placeholder: "Empty, so the character’s own is used.",
    hint: "These came with the imported chat and replace the character’s own."
  },
  prompt: {
    title: "What {{name}} sees",
    untitled: "What the character sees",
    usage: "About {{tokenCount, number}} of {{contextSize, number}} tokens",
    groups: {
      system: "System prompt",
      speakers: "Persona and character",
      lore_one: "Lore · {{count, number}} entry",
      lore_other: "Lore · {{count, number}} entries",
      memory: "Summary and recall",
      history_one: "History · {{count, number}} message",
      history_other: "History · {{count, number}} messages",
      instructions: "Notes and instructions"
    },
    parts: {
      systemPrompt: "System prompt",
      persona: "Persona",
      character: "Character",
      lore: "Lore",
      summary: "Summary",
      recall: "Recalled messages",
      examples: "Example messages",
      history: "History",
      authorsNote: "Author’s Note",
      depthPrompt: "Depth prompts",
      postHistory: "Post-history instructions",
      continueInstruction: "Continue instruction"
    },
    fullText: "Full prompt",
    copy: "Copy",
    copied: "Copied",
    recallRange: "Messages {{first, number}}–{{last, number}}",
    lore: {
      title: "Lore in this reply",
      overBudget: "Left out, over the lore budget",
      showAll: "Show all {{count, number}}",
      constant: "Always on",
      sticky: "Still active from an earlier match",
      inLastMessage: "Matched “{{key}}” in the last message",
      inMessage: "Matched “{{key}}” in message {{number, number}}",
      inEntry: "Matched “{{key}}” in the entry “{{title}}”",
      inField: "Matched “{{key}}” in {{field}}",
      untitled: "Untitled entry",
      fields: {
        personaDescription: "your persona",
        characterDescription: "the description",
        characterPersonality: "the personality",
        characterDepthPrompt: "the character’s note",
        scenario: "the scenario",
        creatorNotes: "the creator’s notes"
      }
    },
    tooLarge: {
      title: "Too large to send",
      message:
        "The parts that can’t be trimmed take about {{tokenCount, number}} tokens, and only {{tokenLimit, number}} fit. Shorten the largest one, or choose a preset or model with a larger context.",
      largestPart: "Largest part",
      newestMessage: "Newest message"
    }
  }
} as const;
