import type { ParkingSession } from "@orloj/common";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { ErrorState } from "@/components/error-state";
import { MonthList } from "@/components/month-list";
import { Page } from "@/components/page";
import { SavedAge } from "@/components/saved-age";
import { Stack } from "@/components/stack";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useUserId } from "@/hooks/use-signed-in";
import { useHistory, useLiveSessions, type HistoryFilter } from "../api/sessions";
import { HistoryFilterBar } from "../components/history-filter-bar";
import { HistoryRow } from "../components/history-row";
import { PresentParking } from "../components/present-parking";
import { ZoneSheet } from "../components/zone-sheet";
import { useStillRunning } from "../hooks/use-running-sessions";
import { useAttempts } from "../lib/attempts";
import { asRunOut } from "../lib/session-facts";

const AS_HISTORY = {
  dateOf: ({ startAt }: ParkingSession) => startAt,
  renderRow: (session: ParkingSession) => <HistoryRow session={session} />,
};

export function ParkingPage() {
  const { t } = useTranslation(["parking", "general"]);
  const navigation = useAppNavigation();
  const userId = useUserId();
  if (userId) return <DriversParking key={userId} />;
  return (
    <Page title={t("title")}>
      <EmptyState
        icon="car-outline"
        title={t("guest.title")}
        hint={t("guest.hint")}
        action={{ label: t("general:signIn"), onPress: () => navigation.navigate("SignIn") }}
      />
    </Page>
  );
}

function DriversParking() {
  const { t } = useTranslation("parking");
  const [filter, setFilter] = useState<HistoryFilter>();
  const hasHistory = useHistory({}).data?.[0] !== undefined;
  const toggle = filter ? (
    <IconButton
      label={t("history.closeSearch")}
      icon="close"
      onPress={() => setFilter(undefined)}
    />
  ) : (
    <IconButton label={t("history.search")} icon="search" onPress={() => setFilter({})} />
  );

  return (
    <Page title={t("title")} action={hasHistory && toggle} unscrolled>
      {filter ? <Found filter={filter} onChange={setFilter} /> : <Everything />}
      <ZoneSheet />
    </Page>
  );
}

function Everything() {
  const { t } = useTranslation("parking");
  const navigation = useAppNavigation();
  const { attempts } = useAttempts();
  const history = useHistory({});
  const live = useLiveSessions();
  const running = useStillRunning(live.data);
  // The server doesn't count these as past, but they cover no car.
  const unfinished = useMemo(
    () => live.data?.filter((session) => !running?.includes(session)).map(asRunOut),
    [live.data, running],
  );
  const showMap = () => navigation.navigate("Tabs", { screen: "Map" });

  return (
    <MonthList
      {...AS_HISTORY}
      query={history}
      first={unfinished}
      header={
        <Stack>
          <SavedAge query={live} />
          {live.isLoadingError && history.data && (
            <ErrorState error={live.error} onRetry={live.refetch} />
          )}
          <PresentParking attempts={attempts} running={running ?? []} />
        </Stack>
      }
      whenEmpty={
        running?.length === 0 && attempts.length === 0 ? (
          <EmptyState
            icon="car-outline"
            title={t("empty")}
            action={{ label: t("openMap"), onPress: showMap }}
          />
        ) : null
      }
    />
  );
}

function Found(props: { filter: HistoryFilter; onChange: (filter: HistoryFilter) => void }) {
  const { t } = useTranslation("parking");
  return (
    <>
      <HistoryFilterBar {...props} />
      <MonthList
        {...AS_HISTORY}
        query={useHistory(props.filter)}
        whenEmpty={
          <EmptyState icon="search" title={t("history.noMatch")} hint={t("history.noMatchHint")} />
        }
      />
    </>
  );
}
