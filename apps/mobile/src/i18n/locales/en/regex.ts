export const regex = {
  list: {
    title: "Regex scripts",
    create: "New script",
    import: "Import scripts",
    search: "Search scripts",
    hint: "Scripts run from top to bottom, each on the result of the one before."
  },
  empty: {
    title: "Tidy messages automatically",
    message: "A script finds text in your messages or in replies, then replaces or hides it."
  },
  enabledSwitch: "{{name}} is on",
  deleteMessage: "Messages that it already changed stay as they are.",
  groups: {
    global: "Every chat",
    character: "Character · {{name}}",
    preset: "Preset · {{name}}",
    deletedOwner: "deleted",
    allow: { character: "Allow this character’s scripts", preset: "Allow this preset’s scripts" },
    allowed: "They run in its chats",
    blocked: "None of them run until you allow it"
  },
  problems: {
    invalid: "Invalid",
    suspended: "Paused",
    invalidMessage: "This pattern doesn’t work: {{cause}}",
    suspendedTitle: "Paused on this device",
    unsafePattern: "This pattern could freeze the app on some messages, so it doesn’t run.",
    timeout: "This pattern took too long on a message, so it no longer runs.",
    runningAtTermination: "The app closed while this pattern was running, so it no longer runs.",
    allow: "Allow",
    suspendedKeyTitle: "Paused key: {{source}}",
    allowConfirm: "Allow anyway",
    allowTitle: "Allow this pattern?",
    allowMessage: "If it freezes the app, close and reopen Inkfern and it’s paused again."
  },
  notice: {
    script: "Paused the script “{{name}}” to keep the app responsive.",
    loreKey: "Paused a key in “{{name}}” to keep the app responsive.",
    several: "Paused {{count, number}} patterns to keep the app responsive.",
    review: "Review"
  },
  editor: {
    namePlaceholder: "Hide stage notes",
    find: "Find",
    findPlaceholder: "/pattern/flags",
    findRequired: "Enter a pattern.",
    replace: "Replace with",
    replacePlaceholder: "Nothing",
    placement: "Runs on",
    placements: {
      input: "Your messages",
      output: "Replies",
      reasoning: "Reasoning",
      lore: "Lore entries",
      command: "Quick reply commands"
    },
    otherPlacements: "Also runs on",
    loreHint: "Lore entries change only when the effect includes the prompt.",
    enabled: "Enabled",
    mode: "Effect",
    modes: {
      stored: "Changes the text",
      display: "Display only",
      prompt: "Prompt only",
      displayAndPrompt: "Display and prompt"
    },
    modeHints: {
      stored: "The message is saved with the change",
      display: "You see the change; the model gets the original",
      prompt: "The model gets the change; you see the original",
      displayAndPrompt: "Both see the change; the original stays saved"
    },
    advancedHint: "Depth, trimming, macros and more text",
    runOnEdit: "Run again after an edit",
    depth: "Depth",
    depthHint: "0 is the newest message. Limits apply to display and prompt effects.",
    minDepth: "From depth",
    maxDepth: "Up to depth",
    noLimit: "Any",
    trimStrings: "Trim from matches",
    trimPlaceholder: "One text per line",
    trimHint: "Removed from $1 and other matched text that the replacement inserts.",
    patternMacros: "Macros in the pattern",
    macroModes: { none: "Left as typed", escaped: "As plain text", raw: "As a pattern" }
  },
  tester: {
    input: "Try it",
    placeholder: "Type or paste a message",
    sample: "She nods. [note: raise the stakes] “We leave at dawn.”",
    matchCount_zero: "Result · No matches",
    matchCount_one: "Result · {{count, number}} match",
    matchCount_other: "Result · {{count, number}} matches",
    result: "Result",
    notRunning: "Appears once the pattern can run",
    emptyResult: "Nothing is left"
  }
} as const;
