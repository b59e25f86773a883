import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { Page } from "@/components/page";
import { QueryView } from "@/components/query-view";
import { SavedAge } from "@/components/saved-age";
import { Stack } from "@/components/stack";
import { SwipeToDelete } from "@/components/swipe-to-delete";
import type { PageProps } from "@/lib/navigation";
import { useCards } from "../api/cards";
import { CardSummary } from "../components/card-summary";
import { useCardDeletion } from "../hooks/use-card-deletion";

export function CardsPage({ navigation }: PageProps<"Cards">) {
  const { t } = useTranslation("cards");
  const query = useCards();
  const { askAndDelete } = useCardDeletion();

  return (
    <Page
      title={t("title")}
      footer={
        <Button icon="add" label={t("add")} onPress={() => navigation.navigate("CardForm")} />
      }
    >
      <SavedAge query={query} />
      <QueryView query={query} skeletonRows={2}>
        {(cards) =>
          cards.length === 0 ? (
            <EmptyState icon="card-outline" title={t("empty")} hint={t("emptyHint")} />
          ) : (
            <Stack gap="sm">
              {cards.map((card) => (
                <SwipeToDelete
                  key={card.id}
                  label={t("deletion.named", { label: card.label })}
                  onDelete={() => void askAndDelete(card)}
                >
                  <CardSummary
                    card={card}
                    onPress={() => navigation.navigate("CardForm", { card })}
                  />
                </SwipeToDelete>
              ))}
            </Stack>
          )
        }
      </QueryView>
    </Page>
  );
}
