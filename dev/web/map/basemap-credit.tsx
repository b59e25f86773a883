import { useQuery } from "@tanstack/react-query";
import { StyleSheet } from "react-native";
import { Text } from "@/components/text";
import { corner, space } from "@/constants/metrics";
import { withOpacity } from "@/constants/palette";
import { useFormat } from "@/hooks/use-format";
import { themed } from "@/hooks/use-theme";

const REAL_CITY = "© OpenStreetMap, ČÚZK";
const SAMPLE_CITY = {
  en: "Sample city: zones, prices and lines are made up",
  cs: "Ukázkové město: zóny, ceny i linky jsou smyšlené",
};

export function BasemapCredit({ serverUrl }: { serverUrl: string }) {
  const styles = useStyles();
  const { locale } = useFormat();
  const { data: city } = useQuery({
    queryKey: ["city", serverUrl],
    queryFn: async () =>
      (await fetch(`${serverUrl}/city.json`)).json() as Promise<{ isSample?: boolean }>,
  });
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
