import { useEffect } from "react";
import { useMe, useSendLanguage } from "@/features/auth";
import { useOnline } from "@/hooks/use-online";
import { useAppearance } from "@/lib/appearance";

/** Has e-mails follow the app's language. A choice made offline is sent once there is a connection. */
export function LanguageSync() {
  const language = useAppearance((appearance) => appearance.language);
  const accountLanguage = useMe().data?.locale;
  const online = useOnline();
  const send = useSendLanguage();

  useEffect(() => {
    if (online && accountLanguage && accountLanguage !== language) send(language);
  }, [online, accountLanguage, language, send]);

  return null;
}
