import { SECOND_MS } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/hooks/use-format";
import { useNow } from "@/hooks/use-now";
import { useOnline } from "@/hooks/use-online";
import { useClockOffset } from "@/lib/server-clock";
import { Banner } from "./banner";

/** Marks cached data with its age, for as long as it can't be refreshed. */
export function SavedAge({ query }: { query: { dataUpdatedAt: number; isError: boolean } }) {
  const isOnline = useOnline();
  const isCurrent = isOnline && !query.isError;
  return isCurrent || query.dataUpdatedAt === 0 ? null : (
    <AgeBanner savedAt={query.dataUpdatedAt} isOnline={isOnline} />
  );
}

function AgeBanner({ savedAt, isOnline }: { savedAt: number; isOnline: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  // The cache stamps its entries by the phone's own clock.
  const deviceNow = useNow(15 * SECOND_MS) - useClockOffset().offsetMs;
  return (
    <Banner
      tone="warning"
      icon={isOnline ? undefined : "cloud-offline-outline"}
      message={t(isOnline ? "staleAge" : "savedAge", { age: format.age(deviceNow - savedAt) })}
    />
  );
}
