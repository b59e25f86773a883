export const auth = {
  name: "Orloj",
  purpose: "Parking and public transport in Prague",
  email: "E-mail",
  logIn: { tab: "Sign in", submit: "Sign in" },
  register: { tab: "Register", submit: "Create account" },
  useLink: "E-mail me a link",
  guest: "Continue as guest",
  wasSignedOut: "You were signed out on this phone. Any running parking goes on.",
  password: {
    label: "Password",
    current: "Current password",
    new: "New password",
    rule: "At least 8 characters",
    missing: "Enter your password.",
    show: "Show password",
    hide: "Hide password",
    forgot: "Forgot password?",
  },
  change: {
    title: "Change password",
    intro: "You stay signed in here. Every other device is signed out.",
    submit: "Save password",
    done: "Password changed",
  },
  request: {
    signIn: {
      title: "Sign in by e-mail",
      intro: "We'll send a link that signs you in. If you're new here, it creates your account.",
    },
    forgot: { title: "Reset password", intro: "We'll send a link for choosing a new password." },
    setPassword: {
      title: "Set a password",
      intro: "You sign in by e-mail link now. We'll send one for choosing a password.",
    },
    confirm: {
      title: "Confirm e-mail",
      intro:
        "Open our link on this phone to show that the address is yours. You then keep your saved cards even if you forget your password.",
    },
    send: "Send link",
    sendAgain: "Send again",
    sent: "Check your e-mail",
    sentHint:
      "We sent a link to {{email}}. Open it on this phone within {{minutes}} minutes. If you don't see it, look in spam.",
    sentAgain: "Another link is on its way",
  },
  link: {
    title: { signIn: "E-mail link", resetPassword: "Choose a password" },
    signIn: { about: "Sign in to this account", submit: "Sign in", done: "You're signed in" },
    register: {
      about: "This address has no account yet",
      submit: "Create account",
      done: "Your account is ready",
    },
    confirm: { about: "You're signed in here", submit: "Confirm e-mail", done: "E-mail confirmed" },
    resetPassword: {
      about: "Every other device will be signed out",
      submit: "Save password",
      done: "Password saved",
    },
    switches: "This phone is signed in as {{email}}. Going on signs that account out.",
    unproven:
      "This address hasn't been confirmed before. Enter the account's password to show that it was you who registered it.",
    afresh: {
      hint: "Don't know it? Leave it empty.",
      question: "Continue without the password?",
      effect:
        "Someone else may have registered your address. So the old password and all saved cards will be removed, and every other device signed out.",
      confirm: "Remove them and continue",
    },
    expired: "This link no longer works",
    expiredHint: "A link works once, and only for a short while.",
    askAgain: "Get a new link",
  },
};
