export const sync = {
  title: "Cloud sync",
  offTitle: "Sync is off",
  switchLabel: "Sync this device",
  switchHint:
    "With sync on, your characters, chats, lorebooks, personas, presets, scripts and quick replies are stored on Inkfern’s server. Your own keys and drafts never sync.",
  status: {
    loading: "Checking…",
    locked: "Your library on every device",
    lapsed: "Paused because Pro ended",
    off: "Off",
    cloudCopyDeleted: "Off · cloud copy deleted",
    offline: "Offline",
    offlinePending_one: "Offline · {{count, number}} change waiting",
    offlinePending_other: "Offline · {{count, number}} changes waiting",
    failed: "Couldn’t sync",
    outdated: "Update the app to sync",
    syncing: "Syncing…",
    preparing: "Preparing your library…",
    downloading: "Downloading · {{percentage}}%",
    uploading: "Uploading · {{percentage}}%",
    downloadingAvatars: "Downloading pictures · {{percentage}}%",
    pending_one: "{{count, number}} change waiting",
    pending_other: "{{count, number}} changes waiting",
    rejected_one: "{{count, number}} item couldn’t sync",
    rejected_other: "{{count, number}} items couldn’t sync",
    syncedJustNow: "Synced just now",
    synced: "Last synced: {{time}}"
  },
  explanations: {
    off: "Turn it on to merge this device’s library with your other devices.",
    cloudCopyDeleted: "Everything on this device is still here. Turn sync on to upload it again.",
    offline: "Keep writing. Your changes are saved here and sync when you’re back online.",
    failed: "Your changes are saved on this device. Inkfern will keep trying.",
    outdated: "Another device uses a newer Inkfern. Your changes are saved here until you update.",
    syncing: "You can keep using Inkfern. If you leave, sync picks up where it stopped.",
    rejected: "Everything else is up to date.",
    synced: "This device is up to date."
  },
  progressLabel: "Sync progress",
  syncNow: "Sync now",
  lastSynced: "Last synced",
  never: "Not yet",
  pendingChanges: "Changes waiting",
  lock: {
    title: "Sync your library with Pro",
    message: "Start a story on your phone and carry on at your desk, with nothing to export.",
    lapsedTitle: "Sync is paused",
    lapsedMessage: "Nothing was removed from this device. Renew Pro to pick up where you left off."
  },
  rejected: {
    label: "Not synced",
    hint: "These are safe on this device. Fix them, then tap Sync now.",
    more_one: "And {{count, number}} more",
    more_other: "And {{count, number}} more",
    subtitle: "{{kind}} · {{reason}}",
    reasons: {
      recordTooLarge: "Larger than 10 MB",
      quotaExceeded: "Cloud storage is full",
      unreadable: "Damaged on this device",
      avatarTooLarge: "Its picture is too large",
      avatarInvalid: "Its picture can’t be read"
    },
    kinds: {
      character: "Character",
      lorebook: "Lorebook",
      persona: "Persona",
      preset: "Preset",
      regexScript: "Regex script",
      quickReplySet: "Quick replies",
      chat: "Chat",
      chatState: "Chat variables",
      chatSummary: "Chat summary",
      message: "Message",
      preference: "Setting"
    }
  },
  cloudCopy: {
    label: "Cloud copy",
    storage: "Storage used",
    usage: "{{used}} of {{quota}}",
    unavailable: "Unavailable right now",
    delete: "Delete cloud copy",
    deleteHint: "Deleting turns sync off on all your devices and removes nothing from them.",
    confirmTitle: "Delete your cloud copy?",
    confirmMessage:
      "Everything synced to Inkfern’s server is erased, and sync turns off on all your devices. What’s on your devices stays there.",
    deleted: "Cloud copy deleted"
  },
  sizes: {
    kilobytes: "{{value, number}} KB",
    megabytes: "{{value, number}} MB",
    gigabytes: "{{value, number}} GB"
  }
} as const;
