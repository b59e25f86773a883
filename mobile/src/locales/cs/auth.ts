export const auth = {
  name: "Orloj",
  purpose: "Parkování a veřejná doprava v Praze",
  email: "E-mail",
  logIn: { tab: "Přihlášení", submit: "Přihlásit se" },
  register: { tab: "Registrace", submit: "Vytvořit účet" },
  useLink: "Poslat odkaz e-mailem",
  guest: "Pokračovat jako host",
  wasSignedOut: "Přihlášení v tomto telefonu skončilo. Probíhající parkování běží dál.",
  password: {
    label: "Heslo",
    current: "Současné heslo",
    new: "Nové heslo",
    rule: "Alespoň 8 znaků",
    missing: "Zadejte heslo.",
    show: "Zobrazit heslo",
    hide: "Skrýt heslo",
    forgot: "Zapomenuté heslo?",
  },
  change: {
    title: "Změna hesla",
    intro: "V tomto telefonu přihlášení zůstane. Ostatní zařízení odhlásíme.",
    submit: "Uložit heslo",
    done: "Heslo je změněné",
  },
  request: {
    signIn: {
      title: "Přihlášení e-mailem",
      intro: "Pošleme vám odkaz, kterým se přihlásíte. Pokud účet ještě nemáte, založí vám ho.",
    },
    forgot: {
      title: "Obnova hesla",
      intro: "Pošleme vám odkaz, přes který si zvolíte nové heslo.",
    },
    setPassword: {
      title: "Nastavení hesla",
      intro: "Zatím se přihlašujete odkazem. Pošleme vám další, přes který si zvolíte heslo.",
    },
    confirm: {
      title: "Potvrzení e-mailu",
      intro:
        "Otevřením odkazu v tomto telefonu potvrdíte, že adresa patří vám. O uložené karty pak nepřijdete, ani když zapomenete heslo.",
    },
    send: "Poslat odkaz",
    sendAgain: "Poslat znovu",
    sent: "Podívejte se do e-mailu",
    sentHint:
      "Odkaz jsme poslali na {{email}}. Otevřete ho v tomto telefonu do {{minutes}} minut. Pokud ho nevidíte, zkuste spam.",
    sentAgain: "Další odkaz je na cestě",
  },
  link: {
    title: { signIn: "Odkaz z e-mailu", resetPassword: "Zvolte si heslo" },
    signIn: {
      about: "Přihlášení k tomuto účtu",
      submit: "Přihlásit se",
      done: "Přihlášení proběhlo",
    },
    register: {
      about: "K této adrese zatím není účet",
      submit: "Vytvořit účet",
      done: "Váš účet je připravený",
    },
    confirm: {
      about: "Účet v tomto telefonu",
      submit: "Potvrdit e-mail",
      done: "E-mail je potvrzený",
    },
    resetPassword: {
      about: "Ostatní zařízení odhlásíme",
      submit: "Uložit heslo",
      done: "Heslo je uložené",
    },
    switches: "V telefonu je přihlášený účet {{email}}. Budete-li pokračovat, odhlásíme ho.",
    unproven:
      "Tuto adresu zatím nikdo nepotvrdil. Zadejte heslo k účtu, ať víme, že je opravdu váš.",
    afresh: {
      hint: "Neznáte ho? Nechte pole prázdné.",
      question: "Pokračovat bez hesla?",
      effect:
        "Vaši adresu mohl zaregistrovat někdo jiný. Proto odstraníme staré heslo i všechny uložené karty a ostatní zařízení odhlásíme.",
      confirm: "Odstranit a pokračovat",
    },
    expired: "Tento odkaz už neplatí",
    expiredHint: "Odkaz funguje jen jednou a jen krátce.",
    askAgain: "Získat nový odkaz",
  },
};
