export const accountErrors = {
  EMAIL_INVALID: "Zadejte e-mail ve tvaru jmeno@example.cz.",
  EMAIL_TAKEN: "K tomuto e-mailu už účet existuje. Přihlaste se, nebo si nechte poslat odkaz.",
  PASSWORD_TOO_SHORT: "Použijte alespoň 8 znaků.",
  PASSWORD_TOO_LONG: "Použijte nejvýše 72 znaků. Písmeno s diakritikou se počítá za dva.",
  WRONG_CREDENTIALS: "E-mail nebo heslo nesouhlasí.",
  WRONG_PASSWORD: "Heslo nesouhlasí.",
  TOO_MANY_GUESSES: "Příliš mnoho chybných hesel. Chvíli počkejte, nebo použijte odkaz v e-mailu.",
  LINK_EXPIRED: "Odkaz vypršel nebo už byl použit. Nechte si poslat nový.",
  PASSWORD_NEEDED: "Zadejte heslo k tomuto účtu, nebo pokračujte bez něj.",
  ACCOUNT_IN_USE: "Účet půjde smazat, až skončí vaše parkování a vyřídíme případné vratky.",
};
