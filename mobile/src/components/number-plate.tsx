import { StyleSheet, View } from "react-native";
import { corner, space, textGrowth } from "@/constants/metrics";
import { plateColours } from "@/constants/palette";
import { Text } from "./text";

export function NumberPlate({ plate, large }: { plate: string; large?: boolean }) {
  return (
    <View style={styles.frame}>
      <View style={styles.plate}>
        <View style={styles.band}>
          <View style={styles.stars} />
        </View>
        <Text
          variant={large ? "title" : "strong"}
          tabular
          maxFontSizeMultiplier={textGrowth.tight}
          style={styles.characters}
        >
          {plate}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the plate from stretching across a column.
  frame: { flexDirection: "row" },
  plate: {
    flexDirection: "row",
    overflow: "hidden",
    borderRadius: corner.sm,
    borderWidth: 1,
    borderColor: plateColours.ink,
    backgroundColor: plateColours.face,
  },
  band: { justifyContent: "center", paddingHorizontal: 3, backgroundColor: plateColours.band },
  stars: {
    width: 9,
    height: 9,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderStyle: "dotted",
    borderColor: plateColours.stars,
  },
  characters: {
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    fontWeight: "700",
    letterSpacing: 1,
    color: plateColours.ink,
  },
});
