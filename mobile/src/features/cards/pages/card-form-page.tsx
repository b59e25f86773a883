import { useTranslation } from "react-i18next";
import { Page } from "@/components/page";
import { QueryView } from "@/components/query-view";
import { useMe } from "@/features/auth";
import type { PageProps } from "@/lib/navigation";
import { CardForm } from "../components/card-form";

export function CardFormPage({ route }: PageProps<"CardForm">) {
  const { t } = useTranslation("cards");
  const me = useMe();
  const card = route.params?.card;

  if (me.data) return <CardForm card={card} accountEmail={me.data.email} />;
  return (
    <Page title={t(card ? "edit" : "new")}>
      <QueryView query={me} />
    </Page>
  );
}
