export const quickReplies = {
  list: {
    title: "Quick replies",
    create: "New set",
    import: "Import a set",
    search: "Search sets",
    hint: "Sets that are switched on appear above the message box in every chat."
  },
  empty: {
    title: "Say it in one tap",
    message: "Keep the lines and instructions you use most as buttons above the message box."
  },
  itemCount_one: "{{count, number}} reply",
  itemCount_other: "{{count, number}} replies",
  enabledSwitch: "{{name}} is on",
  deleteMessage: "Its quick replies are deleted too.",
  editor: {
    namePlaceholder: "Scene directions",
    items: "Replies",
    reorderHint: "Drag a handle to change the order.",
    add: "Add a reply",
    enabled: "Show in chats",
    behavior: "When you tap one",
    disableSend: "Fill the message box",
    disableSendHint: "Otherwise it’s sent right away",
    injectInput: "Keep what you’ve typed",
    injectInputHint: "Otherwise the reply replaces it",
    placeBeforeInput: "Put the reply first"
  },
  item: {
    title: "Quick reply",
    label: "Label",
    labelPlaceholder: "Look around",
    message: "Text",
    messagePlaceholder: "*I take a slow look around.*",
    untitled: "Empty reply",
    hidden: "Hidden",
    deleteMessage: "It’s removed when you save the set.",
    hide: "Hide from the bar",
    unsupported: "Won’t run: Inkfern doesn’t support {{command}}."
  }
} as const;
