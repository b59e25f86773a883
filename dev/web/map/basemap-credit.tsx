import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { Text } from "@/components/text";
import { corner, space } from "@/constants/metrics";
import { withOpacity } from "@/constants/palette";
import { useFormat } from "@/hooks/use-format";
import { useOnline } from "@/hooks/use-online";
import { themed } from "@/hooks/use-theme";

const REAL_CITY = "© OpenStreetMap, ČÚZK";
const SAMPLE_CITY = {
  en: "Sample city: zones, prices and lines are made up",
  cs: "Ukázkové město: zóny, ceny i linky jsou smyšlené",
};

export function BasemapCredit({ serverUrl }: { serverUrl: string }) {
  const styles = useStyles();
  const { locale } = useFormat();
  const isOnline = useOnline();
  const [city, setCity] = useState<{ isSample?: boolean }>();
  useEffect(() => {
    if (!isOnline) return;
    // A server that doesn't answer sends no base map to credit either.
    fetch(`${serverUrl}/city.json`)
      .then((response) => response.json())
      .then(setCity, () => undefined);
  }, [serverUrl, isOnline]);

  if (city?.isSample === undefined) return null;
  return (
    <Text variant="caption" colour={city.isSample ? "warning" : "muted"} style={styles.credit}>
      {city.isSample ? SAMPLE_CITY[locale] : REAL_CITY}
    </Text>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    credit: {
      position: "absolute",
      left: space.lg,
      bottom: 6,
      paddingHorizontal: 6,
      borderRadius: corner.sm,
      fontSize: 11,
      backgroundColor: withOpacity(palette.card, 0.85),
    },
  }),
);
