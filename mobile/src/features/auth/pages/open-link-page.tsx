import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/empty-state";
import { Page } from "@/components/page";
import { QueryView } from "@/components/query-view";
import { isRefusal } from "@/lib/api/errors";
import type { PageProps } from "@/lib/navigation";
import { useMe } from "../api/me";
import { useLinkPreview } from "../api/sign-in";
import { LinkForm } from "../components/link-form";

export function OpenLinkPage({ route, navigation }: PageProps<"OpenLink">) {
  const { t } = useTranslation("auth");
  const token = route.params?.token ?? "";
  const query = useLinkPreview(token);
  const { data: me } = useMe();
  const purpose = query.data?.purpose ?? "signIn";

  const askAgain = () =>
    navigation.replace("RequestLink", {
      reason: purpose === "signIn" ? "signIn" : "forgot",
      email: query.data?.email ?? me?.email ?? "",
    });

  return (
    <Page title={t(`link.title.${purpose}`)}>
      {token === "" || isRefusal(query.error, "LINK_EXPIRED") ? (
        <EmptyState
          icon="time-outline"
          tone="warning"
          title={t("link.expired")}
          hint={t("link.expiredHint")}
          action={{ label: t("link.askAgain"), onPress: askAgain }}
        />
      ) : (
        <QueryView query={query} skeletonRows={1}>
          {(preview) => (
            <LinkForm
              key={token}
              token={token}
              preview={preview}
              onStale={() => void query.refetch()}
            />
          )}
        </QueryView>
      )}
    </Page>
  );
}
