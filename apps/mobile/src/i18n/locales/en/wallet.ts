export const wallet = {
  title: "Wallet & Pro",
  chipLabel_one: "Wallet, {{count, number}} gem",
  chipLabel_other: "Wallet, {{count, number}} gems",
  claim: {
    action: "Claim daily",
    cardTitle: "Your daily gems",
    cardMessage: "{{count}} gems, free every day",
    cardReplaces: "{{count}} gems replace your {{leftoverCount}} left",
    claimed: "You claimed {{count}} daily gems",
    refused: "You’ve already claimed today’s gems."
  }
} as const;
