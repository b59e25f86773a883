export const documentErrors = {
  NOTHING_TO_PROVE: "Toto parkování nebylo zaregistrováno, a proto k němu není potvrzení.",
  PACK_EMPTY: "Za tento měsíc nemáte žádné doklady.",
  PACK_TOO_LARGE:
    "Do podkladů se vejde nejvýše 5 000 dokladů. Stáhněte je po jednotlivých kartách.",
  PACK_TOO_LARGE_TO_MAIL: "Do e-mailu se vejde nejvýše 1 000 dokladů. Podklady si raději stáhněte.",
};
