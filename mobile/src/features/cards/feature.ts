import type { PaymentCard } from "@orloj/common";
import type { Feature } from "@/lib/navigation";
import { CardFormPage } from "./pages/card-form-page";
import { CardsPage } from "./pages/cards-page";

declare module "@/lib/navigation" {
  interface Pages {
    Cards: undefined;
    CardForm: { card: PaymentCard } | undefined;
  }
}

export const cardsFeature: Feature = { pages: { Cards: CardsPage, CardForm: CardFormPage } };
