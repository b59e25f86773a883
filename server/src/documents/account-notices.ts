import { LINK_LIFETIME_MIN, type LinkPurpose, type Locale } from "@orloj/common";
import type { Notice } from "./mail-layout";

const en = {
  signIn: {
    subject: "Sign in to Orloj",
    intro: "Open this link on your phone to sign in.",
    label: "Sign in",
  },
  register: {
    subject: "Create your Orloj account",
    intro: "This address has no Orloj account yet. Open this link on your phone to create one.",
    label: "Create account",
  },
  resetPassword: {
    subject: "Choose a new Orloj password",
    intro: "Open this link on your phone to choose a new password.",
    label: "Choose a password",
  },
  linkTerms: `The link works once, for ${LINK_LIFETIME_MIN} minutes. Don't pass it on. If you didn't ask for it, you can ignore this e-mail.`,
  handOver: {
    subject: "Continue in the app",
    intro: "Orloj will ask you to confirm.",
    label: "Open Orloj",
    footnote: "Nothing happens? Open the e-mail on the phone where Orloj is installed.",
  },
  brokenLink: {
    subject: "This link is incomplete",
    paragraphs: ["Open it straight from the e-mail, or ask for a new one in the app."],
  },
  passwordChanged: {
    subject: "Your Orloj password was changed",
    paragraphs: [
      "Your account has a new password, and all other devices were signed out.",
      "If this wasn't you, open Orloj now and choose “Forgot password?” on the sign-in screen.",
    ],
  },
  accountDeleted: {
    subject: "Your Orloj account was deleted",
    paragraphs: [
      "We have removed your login, plates, photos and saved cards.",
      "Tax law has us keep the invoices and credit notes that we issued, along with the records of their payments.",
    ],
  },
};

const cs: typeof en = {
  signIn: {
    subject: "Přihlášení do aplikace Orloj",
    intro: "Otevřete tento odkaz v telefonu a přihlaste se.",
    label: "Přihlásit se",
  },
  register: {
    subject: "Založení účtu v aplikaci Orloj",
    intro: "K této adrese zatím účet není. Založíte ho otevřením odkazu v telefonu.",
    label: "Vytvořit účet",
  },
  resetPassword: {
    subject: "Nové heslo do aplikace Orloj",
    intro: "Otevřete tento odkaz v telefonu a zvolte si nové heslo.",
    label: "Zvolit heslo",
  },
  linkTerms: `Odkaz platí ${LINK_LIFETIME_MIN} minut a funguje jen jednou. Nikomu ho nepředávejte. Pokud jste o něj nežádali, e-mail ignorujte.`,
  handOver: {
    subject: "Pokračujte v aplikaci",
    intro: "Orloj vás požádá o potvrzení.",
    label: "Otevřít Orloj",
    footnote: "Nic se neděje? Otevřete e-mail v telefonu, ve kterém máte Orloj nainstalovaný.",
  },
  brokenLink: {
    subject: "Odkaz není celý",
    paragraphs: ["Otevřete ho přímo z e-mailu, nebo si v aplikaci nechte poslat nový."],
  },
  passwordChanged: {
    subject: "Vaše heslo do aplikace Orloj se změnilo",
    paragraphs: [
      "Váš účet má nové heslo a všechna ostatní zařízení jsme odhlásili.",
      "Pokud jste to nebyli vy, otevřete hned Orloj a při přihlášení zvolte „Zapomenuté heslo?“.",
    ],
  },
  accountDeleted: {
    subject: "Váš účet v aplikaci Orloj je smazaný",
    paragraphs: [
      "Odstranili jsme vaše přihlašovací údaje, SPZ, fotky i uložené karty.",
      "Vystavené faktury a dobropisy a záznamy o jejich platbách musíme podle daňových předpisů uchovat.",
    ],
  },
};

const TEXTS = { en, cs };

export function linkNotice(locale: Locale, effect: LinkPurpose | "register", url: string): Notice {
  const { subject, intro, label } = TEXTS[locale][effect];
  const footnote = TEXTS[locale].linkTerms;
  return { locale, subject, paragraphs: [intro], button: { label, url }, footnote };
}

export function handOverNotice(locale: Locale, url: string): Notice {
  const { intro, label, ...rest } = TEXTS[locale].handOver;
  return { locale, ...rest, paragraphs: [intro], button: { label, url } };
}

export const accountNotice = (
  locale: Locale,
  kind: "brokenLink" | "passwordChanged" | "accountDeleted",
): Notice => ({ locale, ...TEXTS[locale][kind] });
