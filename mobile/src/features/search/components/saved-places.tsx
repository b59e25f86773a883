import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton } from "@/components/button";
import { Row, RowGroup } from "@/components/row";
import { Inline } from "@/components/stack";
import { space } from "@/constants/metrics";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { SAVED_NAMES, useKnownPlaces } from "../lib/known-places";
import type { PlaceHandlers } from "./place-row";

const ICONS = { home: "home-outline", work: "briefcase-outline" } as const;

export function SavedPlaces({ onLikely, onPick }: PlaceHandlers) {
  const { t } = useTranslation("search");
  const navigation = useAppNavigation();
  const known = useKnownPlaces();

  return (
    <RowGroup>
      {SAVED_NAMES.map((savedAs) => {
        const place = known[savedAs];
        const edit = () => navigation.navigate("SavedPlace", { savedAs });
        return (
          <Inline key={savedAs} gap="none">
            <Row
              icon={ICONS[savedAs]}
              title={t(`${savedAs}.name`)}
              subtitle={place?.name ?? t("addAddress")}
              trailing={place ? false : undefined}
              onPressIn={() => place && onLikely?.(place)}
              onPress={place ? () => onPick(place) : edit}
              style={styles.row}
            />
            {place && (
              <IconButton
                label={t(`${savedAs}.change`)}
                icon="create-outline"
                variant="quiet"
                colour="muted"
                onPress={edit}
                style={styles.edit}
              />
            )}
          </Inline>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ row: { flex: 1 }, edit: { marginRight: space.xs } });
