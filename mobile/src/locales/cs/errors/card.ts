import { MAX_CARDS } from "@orloj/common";

export const cardErrors = {
  CARD_REFUSED: "Číslo karty nebo PIN nesouhlasí.",
  CARD_ENTRY_UNFINISHED: "Karta nebyla zadána, takže se nic neuložilo.",
  CARD_IN_USE: "Touto kartou právě platíte parkování. Smažte ji, až skončí.",
  TOO_MANY_CARDS: `K účtu lze uložit nejvýše ${MAX_CARDS} karet. Nejdřív některou smažte.`,
  GATEWAY_UNAVAILABLE: "Platební brána neodpovídá. Zkuste to za chvíli.",
};
