export const common = {
  appName: "Inkfern",
  actions: {
    add: "Add",
    back: "Back",
    cancel: "Cancel",
    clearSearch: "Clear search",
    close: "Close",
    delete: "Delete",
    done: "Done",
    duplicate: "Duplicate",
    edit: "Edit",
    export: "Export",
    import: "Import",
    more: "More",
    moreFor: "More for {{name}}",
    new: "New",
    remove: "Remove {{name}}",
    retry: "Retry",
    save: "Save",
    undo: "Undo",
    upgrade: "Upgrade"
  },
  tabs: { library: "Library", chats: "Chats", settings: "Settings" },
  advanced: "Advanced",
  loading: "Loading",
  saved: "Saved",
  pro: "PRO",
  gems_one: "{{count, number}} gem",
  gems_other: "{{count, number}} gems",
  tokens_one: "{{count, number}} token",
  tokens_other: "{{count, number}} tokens",
  roles: { system: "System", user: "User", assistant: "Character" },
  dates: {
    justNow: "Just now",
    minutesAgo: "{{count}} min ago",
    today: "Today",
    yesterday: "Yesterday",
    dayAndTime: "{{day}}, {{time}}"
  },
  noResults: { title: "No matches", message: "Nothing here matches “{{query}}”." },
  notFound: { title: "This was deleted", message: "It’s no longer in your library." },
  unsavedChanges: {
    title: "Discard your changes?",
    message: "You have edits that aren’t saved yet.",
    discard: "Discard",
    keep: "Keep editing"
  },
  validation: {
    nameRequired: "Enter a name.",
    nameTooLong: "Use {{max}} characters or fewer.",
    wholeNumber: "Enter a whole number from {{min, number}} to {{max, number}}."
  },
  errors: {
    title: "That didn’t load",
    offlineTitle: "You’re offline",
    crashTitle: "Something went wrong",
    crash: "Your characters and chats are safe. Try opening Inkfern again.",
    unknown: "Something went wrong. Try again.",
    unreachable: "Can’t reach Inkfern. Check your connection and try again.",
    rateLimited: "Too many tries. Wait a little and try again.",
    server: "Inkfern’s server had a problem. Try again.",
    writeFailed: "Couldn’t save. Free up some space on this device and try again.",
    unreadable: "An item on this device is damaged and can’t be opened. It hasn’t been changed.",
    newerSchema: "Your library was saved by a newer Inkfern. Update the app to open it."
  }
} as const;
