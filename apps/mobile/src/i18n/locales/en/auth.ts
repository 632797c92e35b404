export const auth = {
  tagline: "Your characters and stories,\non every device.",
  email: {
    label: "E-mail",
    placeholder: "you@example.com",
    invalid: "Enter an e-mail address, like you@example.com.",
    submit: "Send code",
    hint: "We’ll e-mail you a six-digit code."
  },
  code: {
    label: "Six-digit code",
    sentTo: "We sent it to {{email}}. It works for 10 minutes.",
    invalid: "That code is wrong or has expired. Check it, or get a new one.",
    submit: "Sign in",
    resend: "Send a new code",
    resendIn: "New code in {{count}} s",
    resent: "We sent you a new code",
    changeEmail: "Change e-mail"
  },
  expired: "You were signed out. Your chats and drafts are still on this device.",
  deleted: {
    title: "Your account will be deleted",
    message: "It will be erased on {{date}}. Sign in before then to restore it.",
    kept: "Your characters and chats are still on this device.",
    erased: "Your data on this device has been erased.",
    erasureFailed:
      "Some data on this device couldn’t be erased. Remove the app, or clear this site’s data."
  },
  deletion: {
    title: "This account is being deleted",
    message:
      "{{email}} will be erased on {{date}}. Until then you can restore it, with all its gems.",
    restore: "Restore account",
    signOut: "Sign out"
  },
  storageNotice: "Chats are stored on this device. Messages go to the model you choose.",
  privacy: "Privacy"
} as const;
