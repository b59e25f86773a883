import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Banner } from "@/components/banner";
import { Page, usePageContentStyle } from "@/components/page";
import { Stack } from "@/components/stack";
import { Text } from "@/components/text";
import { space } from "@/constants/metrics";
import { useLineName } from "@/features/transport";
import { useIsCramped } from "@/hooks/use-cramped";
import { useOnline } from "@/hooks/use-online";
import type { PageProps } from "@/lib/navigation";
import { useDiscardPlans, useLiveJourney } from "../api/journey-queries";
import { JourneyGist } from "../components/journey-gist";
import { JourneyMap } from "../components/journey-map";
import { Timeline } from "../components/timeline";
import { useJourneyWording } from "../hooks/use-journey-wording";
import { findTrouble } from "../lib/live-journey";

export function JourneyPage({ route: { params }, navigation }: PageProps<"Journey">) {
  const { t } = useTranslation("journeys");
  const lineName = useLineName();
  const isOnline = useOnline();
  const isCramped = useIsCramped();
  const journey = useLiveJourney(params.journey);
  const { times, duration } = useJourneyWording(journey);
  const trouble = findTrouble(journey);
  const discardPlans = useDiscardPlans();
  const findAnother = () => {
    discardPlans();
    navigation.goBack();
  };
  const length = <Text variant="strong">{duration}</Text>;

  return (
    <Page overline={params.destination.name} title={times} action={!isCramped && length} unscrolled>
      <Stack style={styles.top}>
        <JourneyMap journey={params.journey} />
      </Stack>
      <ScrollView tabIndex={0} contentContainerStyle={[usePageContentStyle(), styles.content]}>
        {trouble && (
          <Banner
            tone="danger"
            message={t(`trouble.${trouble.kind}`, {
              line: lineName(trouble.ride),
              stop: trouble.ride.from.name,
            })}
            action={{ label: t("trouble.findAnother"), onPress: findAnother }}
          />
        )}
        {isCramped && length}
        {!trouble?.ride.disruption && <JourneyGist journey={journey} />}
        {!isOnline && <Banner tone="warning" icon="cloud-offline-outline" message={t("offline")} />}
        <Timeline {...params} journey={journey} />
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  content: { gap: space.sm },
});
