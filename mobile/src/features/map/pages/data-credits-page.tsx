import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Icon, type IconName } from "@/components/icon";
import { Page } from "@/components/page";
import { Row, RowGroup } from "@/components/row";
import { Text } from "@/components/text";

const SOURCES = [
  { id: "zones", icon: "car-outline" },
  { id: "carParks", icon: "business-outline" },
  { id: "transit", icon: "train-outline" },
  { id: "places", icon: "location-outline" },
  { id: "mobility", icon: "bicycle-outline" },
  { id: "baseMap", icon: "map-outline" },
] as const satisfies { id: string; icon: IconName }[];

const LICENCES = [
  { name: "CC BY 4.0", url: "https://creativecommons.org/licenses/by/4.0/" },
  { name: "CC BY-SA 4.0", url: "https://creativecommons.org/licenses/by-sa/4.0/" },
  { name: "ODbL (OpenStreetMap)", url: "https://www.openstreetmap.org/copyright" },
];

export function DataCreditsPage() {
  const { t } = useTranslation("map");
  return (
    <Page title={t("credits.title")}>
      <Text variant="small" colour="muted">
        {t("credits.intro")}
      </Text>
      <RowGroup title={t("credits.sources")}>
        {SOURCES.map(({ id, icon }) => (
          <Row
            key={id}
            icon={icon}
            title={t(`credits.${id}.what`)}
            subtitle={t(`credits.${id}.who`)}
          />
        ))}
      </RowGroup>
      <RowGroup title={t("credits.licences")}>
        {LICENCES.map(({ name, url }) => (
          <Row
            key={name}
            role="link"
            title={name}
            trailing={<Icon name="open-outline" size={18} colour="muted" />}
            onPress={() => void Linking.openURL(url)}
          />
        ))}
      </RowGroup>
    </Page>
  );
}
