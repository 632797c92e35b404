/** The wording that the lists and editors of every library kind share. */
export const editing = {
  search: "Search",
  moreResults: "{{count, number}} more. Search to find them.",
  name: "Name",
  nameTaken: "You already have one with this name.",
  fixErrors: "Check the fields marked in red.",
  duplicated: "Added “{{name}}”",
  deleteTitle: "Delete “{{name}}”?",
  exportAll: "Export all",
  withoutChanges: "Without your unsaved changes",
  moveUp: "Move up",
  moveDown: "Move down",
  depth: "Depth",
  depthHint: "Messages from the end. 0 is after the newest.",
  role: "Sent as",
  triggers: {
    title: "Only when",
    hint: "With none chosen, it applies to every kind of reply.",
    normal: "Sending",
    continue: "Continuing",
    swipe: "Swiping",
    regenerate: "Regenerating",
    impersonate: "Writing for you",
    quiet: "In the background"
  }
} as const;
