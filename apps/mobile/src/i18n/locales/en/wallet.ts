export const wallet = {
  title: "Wallet & Pro",
  chipLabel_one: "Wallet, {{count, number}} gem",
  chipLabel_other: "Wallet, {{count, number}} gems",
  freePlan: "Free plan",
  offline: "You’re offline, so this is your last known balance. Reconnect to claim or buy gems.",
  balance: {
    total_one: "Balance: {{count, number}} gem",
    total_other: "Balance: {{count, number}} gems",
    daily: "daily",
    purchased: "purchased, never expire"
  },
  shortfall: {
    title_one: "You need {{count, number}} more gem",
    title_other: "You need {{count, number}} more gems",
    message_one:
      "This costs {{count}} gem and you have {{balance}}. Your draft is waiting for you.",
    message_other:
      "This costs {{count}} gems and you have {{balance}}. Your draft is waiting for you.",
    covered: "You have enough gems now.",
    return: "Back to your draft"
  },
  claim: {
    action: "Claim daily",
    actionWithGrant: "Claim daily · {{count}} gems",
    cardTitle: "Your daily gems",
    cardMessage: "{{count}} gems, free every day",
    cardReplaces: "{{count}} gems replace your {{leftoverCount}} left",
    claimed: "You claimed {{count}} daily gems",
    refused: "You’ve already claimed today’s gems.",
    nextInHours: "Next claim in {{hours}} h {{minutes}} min",
    nextInMinutes: "Next claim in {{minutes}} min",
    replacementNote: "Each claim replaces any daily gems you have left."
  },
  packs: { title: "Gem packs", buy: "Buy {{count, number}} gems for {{price}}" },
  pro: {
    title: "Inkfern Pro",
    benefits: "30 daily gems, your own keys, vector memory, cloud sync",
    price: "Pro is {{price}} a month and renews until you cancel.",
    active: "ACTIVE",
    until: "Pro until {{date}}",
    manage: "Manage or cancel a subscription in your app store. Your gems stay yours."
  },
  store: {
    unavailableTitle: "The store isn’t available",
    unavailableMessage: "Gem packs and Pro can’t be bought here right now. Daily gems still work."
  },
  purchase: {
    gemsAdded: "{{count, number}} gems added",
    proStarted: "Welcome to Inkfern Pro",
    completed: "Your purchase went through",
    cancelled: "Purchase cancelled. You weren’t charged.",
    checkAgain: "Check again",
    pending: {
      title: "Waiting for approval",
      message: "The store hasn’t confirmed your payment yet. We’ll add your purchase once it does."
    },
    failed: {
      title: "The purchase didn’t go through",
      message: "You weren’t charged. Check your payment method and try again."
    },
    unrecorded: {
      title: "Paid, but not added yet",
      message: "Your purchase is safe. We’ll add it as soon as we can reach Inkfern again."
    },
    rejected: {
      title: "We couldn’t confirm this purchase",
      message: "Try Restore purchases. If that doesn’t help, ask your app store for a refund."
    }
  },
  restore: {
    action: "Restore purchases",
    restored: "Your purchases are up to date",
    none: "No earlier purchases found",
    refused: "These purchases belong to another account or couldn’t be confirmed."
  },
  history: {
    title: "History",
    emptyTitle: "Nothing here yet",
    emptyMessage: "Gems you get and spend show up here.",
    showEarlier: "Show earlier",
    withModel: "{{label}} · {{modelName}}",
    reasons: {
      daily_claim: "Daily gems",
      daily_expired: "Leftover daily gems replaced",
      reply: "Reply",
      summary: "Summary",
      character: "Generated character",
      reply_refund: "Refund · no reply",
      summary_refund: "Refund · no summary",
      character_refund: "Refund · no character",
      gem_pack: "Gem pack",
      grant: "Gems from Inkfern"
    }
  }
} as const;
