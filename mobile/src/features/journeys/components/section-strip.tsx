import { isRide, type Journey } from "@orloj/common";
import { Icon } from "@/components/icon";
import { Inline } from "@/components/stack";
import { Text } from "@/components/text";
import { LineBadge, ModeIcon } from "@/features/transport";
import { useRowTranslation } from "@/hooks/use-language";
import { sectionMinutes } from "../lib/live-journey";

/** Shorter walks between two rides are just part of the change. */
const NOTABLE_CHANGE_MIN = 5;

/** A journey at a glance: its lines in order, with the minutes on foot. */
export function SectionStrip({ journey: { sections } }: { journey: Journey }) {
  const t = useRowTranslation("journeys");
  const shown = sections.filter(
    (section, index) =>
      isRide(section) ||
      index === 0 ||
      index === sections.length - 1 ||
      sectionMinutes(section) >= NOTABLE_CHANGE_MIN,
  );
  return (
    <Inline gap="xs" wrap>
      {shown.map((section, index) => (
        <Inline key={index} gap="xs">
          {index > 0 && <Icon name="chevron-forward" size={12} colour="muted" />}
          {isRide(section) ? (
            <LineBadge line={section} />
          ) : (
            <Inline
              gap="none"
              accessible
              role="img"
              aria-label={t("walkFor", { minutes: sectionMinutes(section) })}
            >
              <ModeIcon mode="walk" />
              <Text variant="caption" colour="muted">
                {sectionMinutes(section)}
              </Text>
            </Inline>
          )}
        </Inline>
      ))}
    </Inline>
  );
}
