import { usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useSignedIn } from "@/hooks/use-signed-in";
import { confirm } from "./dialog";

/** Leaves a form's page once it is `done`, and asks before unsaved typing is left behind. */
export function useFormExit({ dirty, done }: { dirty: boolean; done: boolean }): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const signedIn = useSignedIn();

  usePreventRemove(dirty && !done && signedIn, ({ data }) => {
    void confirm({
      title: t("discard.title"),
      message: t("discard.message"),
      confirmLabel: t("discard.confirm"),
      cancelLabel: t("discard.keep"),
      destructive: true,
    }).then((agreed) => {
      if (agreed) navigation.dispatch(data.action);
    });
  });

  useEffect(() => {
    if (done) navigation.goBack();
  }, [done, navigation]);
}
