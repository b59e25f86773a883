import { useTranslation } from "react-i18next";
import { Row, RowGroup } from "@/components/row";
import { Sheet } from "@/components/sheet";
import { Text } from "@/components/text";
import { openZoneSheet } from "@/features/parking";
import { useZoneWording, ZoneTile } from "@/features/zones";
import { useIsCramped } from "@/hooks/use-cramped";
import { useFormat } from "@/hooks/use-format";
import type { Candidate } from "../lib/zone-choice";

interface Props {
  candidates: Candidate[];
  onClose: () => void;
}

export function ZoneChoiceSheet({ candidates, onClose }: Props) {
  const { t } = useTranslation("map");
  const format = useFormat();
  const wording = useZoneWording();
  const isCramped = useIsCramped();

  function choose(zoneCode: string) {
    onClose();
    openZoneSheet({ zoneCode });
  }

  return (
    <Sheet title={t("choice.title")} subtitle={t("choice.hint")} onClose={onClose}>
      <RowGroup>
        {candidates.map((zone) => {
          const title = wording.title(zone);
          const street = zone.name === title ? "" : zone.name;
          const distance = zone.distanceM >= 1 && format.distance(zone.distanceM);
          const facts = [street, wording.typeName(zone.type), isCramped && distance];
          return (
            <Row
              key={zone.code}
              leading={<ZoneTile type={zone.type} />}
              title={title}
              subtitle={facts.filter(Boolean).join(" · ")}
              trailing={
                <Text variant="caption" colour="muted" tabular>
                  {!isCramped && distance}
                </Text>
              }
              onPress={() => choose(zone.code)}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
