import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { Page } from "@/components/page";
import { QueryView } from "@/components/query-view";
import { SavedAge } from "@/components/saved-age";
import { Stack } from "@/components/stack";
import { SwipeToDelete } from "@/components/swipe-to-delete";
import type { PageProps } from "@/lib/navigation";
import { useCardDeletion, useCards } from "../api/cards";
import { CardSummary } from "../components/card-summary";

export function CardsPage({ navigation }: PageProps<"Cards">) {
  const { t } = useTranslation("cards");
  const query = useCards();
  const deletion = useCardDeletion();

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
                  name={card.label}
                  onDelete={() => void deletion.ask(card.id, card.label)}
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
