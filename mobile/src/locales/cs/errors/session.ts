export const sessionErrors = {
  ALREADY_PARKED: "Toto vozidlo už v této zóně parkuje. Stačí parkování prodloužit.",
  FREE_NOW: "Teď se tu parkuje zdarma, není co platit.",
  PRICE_CHANGED: "Cena se změnila. Před zaplacením si ji zkontrolujte.",
  END_CHANGED: "Parkování už bylo prodlouženo. Zkontrolujte jeho nový konec.",
  CARD_REQUIRED: "Vyberte kartu, kterou zaplatíte.",
  SESSION_OVER: "Toto parkování už skončilo. Zaplaťte nové.",
  PAYMENT_IN_PROGRESS: "Platbu za toto parkování ještě ověřujeme. Zkuste to za chvíli.",
  TOO_MANY_DECLINES: "Za poslední hodinu bylo zamítnuto příliš mnoho plateb. Zkuste to později.",
  KEY_REUSED: "Klíč tohoto požadavku patří k jiné platbě.",
};
