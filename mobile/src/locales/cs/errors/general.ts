export const generalErrors = {
  INVALID_INPUT: "Zkontrolujte zadané údaje a zkuste to znovu.",
  SIGN_IN_REQUIRED: "Pro pokračování se přihlaste.",
  NOT_FOUND: "Tohle se nám nepodařilo najít.",
  TOO_LARGE: "Na odeslání je to příliš velké.",
  TOO_MANY_REQUESTS: "Příliš mnoho pokusů. Chvíli počkejte a zkuste to znovu.",
  UNAVAILABLE: "Orloj teď není dostupný. Zkuste to za chvíli.",
  INTERNAL: "Něco se u nás pokazilo. Zkuste to znovu.",
};
