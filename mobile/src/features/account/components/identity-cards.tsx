import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Mark } from "@/components/dial";
import { IconTile } from "@/components/icon";
import { QueryView } from "@/components/query-view";
import { Inline, Stack } from "@/components/stack";
import { Text } from "@/components/text";
import { useMe } from "@/features/auth";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useIsCramped } from "@/hooks/use-cramped";
import { breakableEmail } from "@/lib/breakable-email";

export function UserCard() {
  const { t } = useTranslation("account");
  const isCramped = useIsCramped();
  return (
    <QueryView query={useMe()} skeletonRows={1}>
      {({ email }) => (
        <Card lead>
          <Inline gap="md">
            {!isCramped && <IconTile name="person" size={44} />}
            <Stack gap="none" grow>
              <Text variant="caption" colour="muted">
                {t("signedInAs")}
              </Text>
              <Text variant="strong">{breakableEmail(email)}</Text>
            </Stack>
          </Inline>
        </Card>
      )}
    </QueryView>
  );
}

export function GuestCard() {
  const { t } = useTranslation(["account", "general"]);
  const navigation = useAppNavigation();
  return (
    <Card lead>
      <Inline gap="md">
        <Mark size={44} />
        <Text variant="title">{t("guest.title")}</Text>
      </Inline>
      <Text colour="soft">{t("guest.hint")}</Text>
      <Button label={t("general:signIn")} onPress={() => navigation.navigate("SignIn")} />
    </Card>
  );
}
