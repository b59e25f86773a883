import { MAX_VEHICLES } from "@orloj/common";

export const vehicleErrors = {
  PLATE_INVALID: "SPZ má 2 až 10 znaků: písmena A–Z a číslice.",
  PLATE_TAKEN: "Vozidlo s touto SPZ už máte uložené.",
  TOO_MANY_VEHICLES: `K účtu lze uložit nejvýše ${MAX_VEHICLES} vozidel. Nejdřív některé smažte.`,
  PHOTO_UNREADABLE: "Fotku se nepodařilo přečíst. Použijte obrázek JPEG, PNG nebo WebP.",
};
