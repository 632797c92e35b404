export const generator = {
  title: "Generate with AI",
  idea: {
    label: "Your idea",
    placeholder: "A retired dragon who runs a night bakery and owes the wrong people",
    hint: "A sentence is enough. You can edit everything before you save.",
    required: "Describe the character in a few words.",
    tooLong: "Use {{max, number}} characters or fewer."
  },
  suggestions: {
    label: "Or start from one of these",
    detective: {
      label: "Noir detective",
      idea: "A weary detective in a city where it has rained for nine years"
    },
    rival: {
      label: "Academy rival",
      idea: "My brilliant rival at a school of magic, who needs a favour and hates it"
    },
    android: {
      label: "Ship’s mind",
      idea: "The lonely mind of a starship that woke its one passenger too early"
    },
    innkeeper: {
      label: "Cosy innkeeper",
      idea: "An innkeeper at a crossroads between worlds who never forgets an order"
    }
  },
  model: "Model",
  submit: "Generate · {{price}}",
  refundNote: "If it fails or you cancel, your gems come back.",
  progress: { title: "Writing your character", message: "This usually takes less than a minute." },
  unsavedDraft: {
    title: "{{name}} isn’t saved yet",
    message: "Your last draft is still here.",
    open: "Open draft"
  },
  failed: "The model didn’t come up with a usable character. Your gems were refunded."
} as const;
