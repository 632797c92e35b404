export const wallet = {
  title: "Wallet & Pro",
  chipLabel_one: "Wallet, {{count, number}} gem",
  chipLabel_other: "Wallet, {{count, number}} gems"
} as const;
