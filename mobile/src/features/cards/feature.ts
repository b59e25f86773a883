import type { PaymentCard } from "@orloj/common";
import type { Feature } from "@/lib/navigation";
import { useLateCards } from "./hooks/use-late-cards";
import { CardFormPage } from "./pages/card-form-page";
import { CardsPage } from "./pages/cards-page";

declare module "@/lib/navigation" {
  interface Pages {
    Cards: undefined;
    CardForm: { card: PaymentCard } | undefined;
  }
}

export const cardsFeature: Feature = {
  pages: { Cards: CardsPage, CardForm: CardFormPage },
  Background() {
    useLateCards();
    return null;
  },
};
