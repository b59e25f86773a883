import { isRide, type Journey } from "@orloj/common";
import { memo } from "react";
import { Card } from "@/components/card";
import { Inline, Stack } from "@/components/stack";
import { Text } from "@/components/text";
import { DelayLabel } from "@/features/transport";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useFormat } from "@/hooks/use-format";
import { useRowTranslation } from "@/hooks/use-language";
import { useJourneyWording } from "../hooks/use-journey-wording";
import type { JourneyEnds } from "../lib/journey-ends";
import { JourneyGist } from "./journey-gist";
import { SectionStrip } from "./section-strip";

export const JourneyCard = memo(function JourneyCard({
  journey,
  origin,
  destination,
}: JourneyEnds & { journey: Journey }) {
  const t = useRowTranslation("journeys");
  const format = useFormat();
  const navigation = useAppNavigation();
  const { times, duration } = useJourneyWording(journey);
  const firstRide = journey.sections.find(isRide);

  return (
    <Card onPress={() => navigation.navigate("Journey", { journey, origin, destination })}>
      <Stack gap="sm">
        <Inline spread wrap>
          <Text variant="title" tabular>
            {times}
          </Text>
          <Text variant="strong" tabular>
            {duration}
          </Text>
        </Inline>
        <SectionStrip journey={journey} />
        {firstRide && (
          <Inline spread wrap gap="xs">
            <Text variant="caption" colour="soft">
              {t("firstRide", {
                time: format.clockTime(firstRide.departAt),
                stop: firstRide.from.name,
              })}
            </Text>
            {firstRide.delaySec !== undefined && <DelayLabel delaySec={firstRide.delaySec} />}
          </Inline>
        )}
        <JourneyGist journey={journey} />
      </Stack>
    </Card>
  );
});
