import type { Feature } from "@/lib/navigation";

declare module "@/lib/navigation" {
  interface Pages {
    Cards: undefined;
    CardForm: { cardId: string } | undefined;
  }
}

export const cardsFeature: Feature = {};
