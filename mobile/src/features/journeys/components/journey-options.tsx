import { isRide } from "@orloj/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { QueryView } from "@/components/query-view";
import { SavedAge } from "@/components/saved-age";
import { Stack } from "@/components/stack";
import { Text } from "@/components/text";
import { TopFirst } from "@/components/top-first";
import { useErrorText } from "@/hooks/use-error-text";
import { isRefusal } from "@/lib/api/errors";
import { useJourneyOptions } from "../api/journey-queries";
import type { JourneyEnds } from "../lib/journey-ends";
import { journeyKey, type JourneyTime } from "../lib/journey-pages";
import { useJourneyPreferences } from "../lib/journey-preferences";
import { JourneyCard } from "./journey-card";
import { JourneyFilters } from "./journey-filters";

const CARDS_IN_VIEW = 4;

/** The journeys between two places, for a page that scrolls. */
export function JourneyOptions(ends: JourneyEnds) {
  const [time, setTime] = useState<JourneyTime>({});
  return (
    <Stack gap="sm">
      <JourneyFilters time={time} onChange={setTime} />
      <Options ends={ends} time={time} />
    </Stack>
  );
}

function Options({ ends, time }: { ends: JourneyEnds; time: JourneyTime }) {
  const { t } = useTranslation("journeys");
  const errorText = useErrorText();
  const { stepFree } = useJourneyPreferences();
  const query = useJourneyOptions(ends, time);

  // Trying again would change neither of these.
  const isOutOfReach =
    isRefusal(query.error, "NO_STOP_NEARBY") || isRefusal(query.error, "OUTSIDE_TIMETABLE");
  if (!query.data && isOutOfReach) {
    return <EmptyState icon="trail-sign-outline" title={t("none")} hint={errorText(query.error)} />;
  }
  if (query.data?.length === 0) {
    return stepFree ? (
      <EmptyState
        icon="accessibility-outline"
        title={t("stepFree.none")}
        hint={t("stepFree.noneHint")}
        action={{
          label: t("stepFree.showAll"),
          onPress: () => useJourneyPreferences.setState({ stepFree: false }),
        }}
      />
    ) : (
      <EmptyState icon="trail-sign-outline" title={t("none")} hint={t("noneHint")} />
    );
  }

  return (
    <QueryView query={query} skeletonRows={4}>
      {(journeys) => (
        <>
          {!query.isFetchNextPageError && <SavedAge query={query} />}
          {stepFree && (
            <Text variant="caption" colour="muted">
              {journeys.some(({ sections }) => sections.some(isRide))
                ? t("stepFree.note")
                : t("stepFree.onlyOnFoot")}
            </Text>
          )}
          <TopFirst inView={CARDS_IN_VIEW}>
            {journeys.map((journey) => (
              <JourneyCard key={journeyKey(journey)} journey={journey} {...ends} />
            ))}
            {query.isFetchNextPageError && (
              <Banner tone="warning" message={errorText(query.error)} />
            )}
            {query.hasNextPage && (
              <Button
                variant="secondary"
                label={time.arriveBy ? t("earlier") : t("later")}
                busy={query.isFetchingNextPage}
                onPress={() => void query.fetchNextPage()}
              />
            )}
          </TopFirst>
        </>
      )}
    </QueryView>
  );
}
