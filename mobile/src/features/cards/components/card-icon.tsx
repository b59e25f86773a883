import type { PaymentCard } from "@orloj/common";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/text";
import { corner } from "@/constants/metrics";
import { withOpacity } from "@/constants/palette";
import { themed } from "@/hooks/use-theme";

const FLEET_BRAND = "CCS";

/** A small drawn card: indigo for a private one, ink for a business one. */
export function CardIcon({ card }: { card: Pick<PaymentCard, "kind" | "purpose"> }) {
  const styles = useStyles();
  const isPrivate = card.purpose === "private";
  const print = isPrivate ? styles.privatePrint : styles.businessPrint;
  return (
    <View aria-hidden style={[styles.card, styles[card.purpose]]}>
      {card.kind === "fleet" ? (
        <Text
          variant="label"
          colour={isPrivate ? "onFill" : "ground"}
          centred
          allowFontScaling={false}
        >
          {FLEET_BRAND}
        </Text>
      ) : (
        <>
          <View style={[styles.chip, print]} />
          <View style={[styles.digits, print]} />
        </>
      )}
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    card: {
      width: 44,
      height: 30,
      justifyContent: "center",
      gap: 5,
      paddingHorizontal: 6,
      borderRadius: corner.sm,
    },
    private: { backgroundColor: palette.accentFill },
    business: { backgroundColor: palette.soft },
    privatePrint: { backgroundColor: withOpacity(palette.onFill, 0.85) },
    businessPrint: { backgroundColor: withOpacity(palette.ground, 0.85) },
    chip: { width: 10, height: 8, borderRadius: 2 },
    digits: { width: 26, height: 2, borderRadius: 1 },
  }),
);
