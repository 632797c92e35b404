export const models = {
  title: "Models & Keys",
  model: "Model",
  ownKey: "Your own key",
  customProvider: "Custom server",
  official: {
    title: "Official models",
    hint: "Prices are for one reply. The checked model is your default; any chat can use another.",
    price_one: "{{count}} gem a reply",
    price_other: "{{count}} gems a reply"
  },
  defaultProblem: {
    title: "Choose a default model",
    pro_lapsed: "Your default is your own key, which needs Pro. Pick an official model or upgrade.",
    key_missing:
      "Your default is a key that isn’t on this device. Pick another model or add a key.",
    model_retired: "Your default model is no longer offered. Pick another one."
  },
  keys: {
    title: "Your own keys",
    hint: "Keys stay on this device. Requests go straight to your provider and cost no gems.",
    add: "Add a key",
    edit: "Edit {{model}}",
    lockedTitle: "Bring your own key with Pro",
    storedTitle: "Saved on this device",
    storedHint: "These keys work again as soon as you have Pro.",
    saved: "Key saved",
    makeDefault: "Make default"
  },
  removal: {
    action: "Remove key",
    title: "Remove the key for {{model}}?",
    message: "It’s erased from this device. Chats that use it will ask you to pick another model.",
    confirm: "Remove",
    removed: "Key removed"
  },
  sheet: {
    subtitle: "Prices are for one reply.",
    lockedTitle: "Bring your own key",
    lockedMessage: "Use your provider, spend no gems"
  },
  form: {
    editTitle: "Edit key",
    provider: "Provider",
    customProviderHint: "Any OpenAI-compatible server",
    baseUrl: "Base URL",
    baseUrlPlaceholder: "https://example.com/v1",
    secret: "API key",
    secretPlaceholder: "Paste your key",
    secretOptionalPlaceholder: "Only if your server needs one",
    secretMask: "••••••••••••••••",
    secretHint: "Kept on this device, and sent only to the base URL.",
    secretKeptHint: "Your saved key is hidden. Leave this empty to keep it.",
    secretDroppedHint:
      "The address changed, so your saved key won’t be sent there. Enter it again.",
    model: "Model name",
    modelPlaceholder: "As your provider spells it",
    browse: "Browse models",
    contextSize: "Context size",
    contextSizeHint: "Tokens for the prompt and the reply",
    test: "Test key",
    stopTest: "Stop the test",
    testing: "Sending a short message to your provider…",
    testPassedTitle: "The key works",
    testPassed: "{{model}} answered a short test message."
  },
  list: {
    title: "Choose a model",
    search: "Search models",
    empty: "Your provider listed no models. Type the name yourself.",
    useQuery: "Use “{{query}}”"
  },
  issues: {
    tooLong: "That’s too long.",
    baseUrlInvalid: "Enter a web address, like https://example.com/v1.",
    baseUrlNotHttps: "Use an https:// address. Plain http:// works only for localhost.",
    secretRequired: "Enter your API key.",
    secretInvalid: "That key has characters a key can’t have. Copy it again.",
    modelRequired: "Enter a model name, or browse the list.",
    contextSizeOutOfRange: "Enter a whole number from {{min, number}} to {{max, number}}."
  },
  errors: {
    status: "Your provider answered {{status}}",
    error: "Your provider reported an error",
    noDetails: "It gave no details.",
    retryAfter_one: "Try again in {{count}} second.",
    retryAfter_other: "Try again in {{count, number}} seconds.",
    unreachable: "Can’t reach your provider",
    connection: "Check your connection and the base URL.",
    cors: "Check your connection and the base URL. The provider may also block browsers (CORS).",
    noReply: "The model sent no text",
    checkModel: "Check the base URL and the model name."
  }
} as const;
