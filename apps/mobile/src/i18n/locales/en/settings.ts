export const settings = {
  title: "Settings",
  roleplay: {
    title: "Roleplay",
    Personas: "Personas",
    Lorebooks: "Lorebooks",
    Presets: "Presets",
    RegexScripts: "Regex scripts",
    QuickReplySets: "Quick replies",
    Models: "Models & Keys",
    setCount_one: "{{count, number}} set",
    setCount_other: "{{count, number}} sets"
  },
  yourData: "Your data",
  appAndAccount: "App and account",
  appearance: { title: "Appearance", system: "System", light: "Light", dark: "Dark" },
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    message: "Your characters, chats and keys stay on this device for when you sign in again."
  },
  nonAffiliation: "Inkfern is not affiliated with the SillyTavern project.",
  version: "Version {{version}}",
  deletion: {
    title: "Delete account",
    consequences: "What happens",
    gracePeriod: {
      title: "You have 30 days to change your mind",
      message: "You’re signed out on every device. Sign in within 30 days to restore your account."
    },
    purge: {
      title: "Then it’s gone for good",
      message: "Your account, gems, gem history and cloud copy are erased from our servers."
    },
    subscription: {
      title: "Cancel Pro separately",
      message: "Deleting your account doesn’t end a subscription. Cancel it in your app store."
    },
    beforeYouGo: "Before you go",
    erase: "Erase this device’s data",
    eraseOffHint: "Your characters, chats and keys will stay on this device.",
    eraseOnHint:
      "Your characters, chats and keys will be erased from this device right away. Restoring your account only brings back what was synced, so export first.",
    offline: "You’re offline. Reconnect to delete your account.",
    action: "Delete my account",
    confirmTitle: "Delete your account?",
    confirmKeep: "{{email}} and its gems will be erased in 30 days.",
    confirmErase:
      "{{email}} and its gems will be erased in 30 days. The characters, chats and keys on this device are erased now, and that can’t be undone.",
    confirmAction: "Delete",
    confirmEraseAction: "Delete and erase"
  },
  privacy: {
    title: "Privacy",
    sections: {
      promises: "In short",
      outgoing: "What leaves this device, and when",
      control: "You’re in control"
    },
    local: {
      title: "Your stories stay with you",
      message: "Characters, chats and everything you import are stored on this device."
    },
    noSale: { title: "Nothing is sold", message: "We don’t sell your personal information." },
    noTraining: {
      title: "No training on your chats",
      message: "Your chats aren’t used to train our models."
    },
    noTracking: {
      title: "No ads or trackers",
      message: "The app has no advertising or analytics."
    },
    signIn: {
      title: "When you sign in",
      message:
        "Your e-mail address goes to our server, which keeps it with your account. Like any server, it also sees your IP address."
    },
    officialModels: {
      title: "When you use an official model",
      message:
        "The text for that one reply, summary or character goes through our server to the model’s host: your messages or idea, and the character, persona, lore and memory that go with them. We don’t store or log the text or the answer."
    },
    ownKeys: {
      title: "When you use your own key",
      message:
        "The same text and your key go straight to your provider, under its terms. Neither reaches our server, and keys are never synced or exported."
    },
    gems: {
      title: "When you claim, buy or spend gems",
      message:
        "We keep your balance, plan and gem history: when, how many and which model. For a purchase we get the store’s receipt, never your card details."
    },
    sync: {
      title: "Only if you turn on cloud sync",
      message:
        "Your characters, pictures, chats, lorebooks, personas, presets, scripts and quick replies are stored on our server, without end-to-end encryption. Drafts and keys aren’t. The cloud copy stays until you delete it, which you can do at any time."
    },
    images: {
      title: "When you tap a picture in a message",
      message: "It loads from the site that hosts it, which sees your IP address."
    },
    export: {
      title: "Take it with you",
      message: "Export everything at any time. The files go only where you send them."
    },
    deletion: {
      title: "Delete your account",
      message: "After 30 days, everything our server holds about your account is erased."
    }
  }
} as const;
