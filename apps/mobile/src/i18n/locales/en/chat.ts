export const chat = {
  title: "Chat",
  withPrice: "{{label}} · {{price}}",
  header: {
    openCharacter: "Open {{name}}",
    menu: "Chat menu",
    persona: "Persona: {{name}}",
    noPersona: "No persona",
    model: "Model: {{name}}"
  },
  menu: {
    memory: "Memory",
    settings: "Chat Settings",
    prompt: "What {{name}} sees",
    newChat: "New chat with {{name}}",
    export: "Export JSONL"
  },
  list: {
    label: "Messages",
    jumpToNewest: "Jump to the newest message",
    emptyTitle: "The story starts here",
    emptyMessage: "Write the first line, or let {{name}} open the scene.",
    openScene: "Open the scene"
  },
  message: {
    you: "You",
    narrator: "Narrator",
    options: "Options for the message from {{name}}",
    typing: "{{name}} is writing",
    hidden: "Hidden from prompt",
    interrupted: "This reply was cut off",
    empty: "Nothing to show",
    reasoning: "Reasoning",
    thinking: "Thinking…",
    loadImage: "Show image from {{host}}",
    image: "Image",
    imageFailed: "Image didn’t load. Try again"
  },
  swipes: {
    previous: "Previous reply",
    next: "Next reply",
    position: "{{number}} / {{total}}",
    newReply: "New reply"
  },
  actions: {
    regenerate: "Regenerate",
    continue: "Continue",
    reply: "Get a reply",
    copy: "Copy",
    copied: "Copied",
    editTitle: "Edit message",
    emptyEdit: "A message can’t be empty. Write something, or cancel the edit.",
    hide: "Hide from prompt",
    hideHint: "It stays here, but {{name}} no longer reads it",
    unhide: "Include in prompt",
    branch: "Branch from here",
    branchHint: "Carry on from this message in a new chat",
    branchTitle: "{{title}} (branch)",
    branching: "Creating the branch…",
    branched: "You’re in the new branch",
    deleteHint_one: "Also deletes its other version",
    deleteHint_other: "Also deletes its {{count}} other versions",
    deleted: "Message deleted"
  },
  composer: {
    label: "Message {{name}}",
    placeholder: "Write a message",
    send: "Send",
    stop: "Stop"
  },
  quickReplies: {
    label: "Quick replies",
    unsupported: "This quick reply uses {{command}}, which Inkfern can’t run. Nothing was sent.",
    replacedDraft: "Your draft was replaced"
  },
  notice: {
    offline: "Offline – not sent",
    dismiss: "Dismiss",
    getGems: "Get gems",
    chooseModel: "Choose a model",
    addKey: "Add key",
    copyReply: "Copy reply",
    insufficientGems: "Not enough gems. This needs {{price}}.",
    pro_lapsed:
      "This chat uses your own key, which needs Pro. Choose an official model or upgrade.",
    key_missing: "This chat’s key isn’t on this device. Add it, or choose an official model.",
    model_retired: "This chat’s model is no longer offered. Choose another one.",
    promptTooLarge:
      "{{part}} is too long for this model: about {{partTokenCount, number}} tokens, and the whole prompt has room for {{tokenLimit, number}}. Shorten it or allow a larger context. Nothing was sent.",
    generatingElsewhere: "This reply is still being written in another tab.",
    truncated: "The reply reached its length limit.",
    filtered: "The model’s content filter ended this reply.",
    replyNotSaved: "This reply couldn’t be saved. Copy it, then free up some space on this device.",
    refunded: "Your gems were refunded."
  },
  completionErrors: {
    unreachable: "Offline – not sent",
    timeout: "The model took too long to answer.",
    interrupted: "The connection dropped before the reply was finished.",
    empty_reply: "The model sent an empty reply.",
    output_limit_reached:
      "The model used its whole length limit before it began to reply. Raise the reply length in the preset.",
    filtered: "The model’s content filter withheld this reply.",
    unauthorized: "Sign in again to send this.",
    insufficient_gems: "Not enough gems.",
    context_too_large: "The prompt is too long for this model. Lower the preset’s context size.",
    rate_limited: "Too many replies at once.",
    model_failed: "The model couldn’t finish a reply."
  },
  promptParts: {
    systemPrompt: "The system prompt",
    persona: "Your persona",
    character: "The character’s description",
    lore: "The lore",
    summary: "The summary",
    recall: "The recalled memory",
    examples: "The example dialogue",
    history: "The latest message",
    authorsNote: "The Author’s Note",
    depthPrompt: "The character’s note",
    postHistory: "The post-history instruction",
    continueInstruction: "The instruction to continue"
  }
} as const;
