export const placeErrors = {
  PLACE_NOT_FOUND: "Takové místo jsme nenašli. Zkuste zastávku, ulici nebo adresu.",
};
