export const zoneErrors = {
  ZONE_NOT_FOUND: "Zónu s tímto kódem neznáme. Zkontrolujte ho na značce.",
  ZONE_UNPRICED: "Zdejší cenu neznáme, takže tu přes Orloj zaplatit nejde. Řiďte se značkou.",
  OVER_MAX_STAY: "To je déle, než se v této zóně smí stát.",
};
