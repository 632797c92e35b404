export const models = {
  title: "Models & Keys",
  model: "Model",
  ownKey: "Your own key",
  customProvider: "Custom server",
  official: {
    title: "Official models",
    price_one: "{{count}} gem a reply",
    price_other: "{{count}} gems a reply"
  },
  keys: { title: "Your own keys", add: "Add a key" },
  sheet: {
    subtitle: "Prices are for one reply.",
    keyTarget: "{{target}} · no gems",
    lockedTitle: "Bring your own key",
    lockedMessage: "Chat through your provider and spend no gems"
  }
} as const;
