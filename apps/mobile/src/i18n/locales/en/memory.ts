export const memory = {
  title: "Memory",
  coverage_one: "Covers the first message",
  coverage_other: "Covers messages 1–{{count, number}}",
  startsAt: "Starts at message {{number, number}}",
  summary: {
    label: "Summary",
    placeholder:
      "No summary yet. Write what your character should remember, or have it summarized.",
    now: "Summarize now",
    withPrice: "{{label}} · {{price}}",
    upToDate: "Nothing new to summarize",
    running: "Summarizing…",
    progress: "Summarizing part {{number, number}} of {{total, number}}",
    progressHint: "Finished parts are kept if you cancel."
  },
  backlog: {
    title_one: "{{count, number}} message isn’t summarized",
    title_other: "{{count, number}} messages aren’t summarized",
    message: "That’s too much for one summary, so it’s done in {{count, number}} parts.",
    paused: "Auto-summarize is paused until you catch up or start from here.",
    catchUp: "Catch up",
    skip: "Start from here",
    confirmTitle: "Catch up for {{price}}?",
    confirmMessage:
      "The summary is written in {{count, number}} parts. You can cancel at any time and pay only for the finished ones."
  },
  reset: {
    action: "Clear summary",
    title: "Clear this chat’s summary?",
    message: "Your messages stay. The next summary starts again from the first one.",
    confirm: "Clear"
  },
  auto: {
    title: "Auto-summarize",
    price: "{{price}} each time",
    free: "No gems with your own key",
    every: "Every",
    interval: "{{count, number}} messages"
  },
  vector: {
    title: "Vector memory",
    description: "Recalls old messages when they matter",
    indexing: "Indexing · {{percentage}}%",
    ready_one: "{{count, number}} chunk indexed",
    ready_other: "{{count, number}} chunks indexed"
  },
  errors: {
    title: "Couldn’t summarize",
    dismiss: "Dismiss",
    already_running: "This chat is already being summarized, perhaps in another tab.",
    superseded: "The summary changed while a new one was being written, so your version was kept.",
    summary_too_long: "The summary is too long for this model to add to. Shorten it and try again.",
    model_unavailable: "This chat’s model isn’t available. Choose another in Chat Settings.",
    failed: "The model didn’t finish a summary. Try again."
  }
} as const;
