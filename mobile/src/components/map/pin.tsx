import { StyleSheet, View } from "react-native";
import { mapColours, type MapColours } from "@/constants/map-colours";
import { corner } from "@/constants/metrics";
import { useScheme } from "@/hooks/use-theme";
import { Icon, type IconName } from "../icon";
import { Text } from "../text";

interface Props {
  colour: keyof MapColours;
  icon?: IconName;
  /** Stands in place of the icon. */
  sign?: string;
  size?: number;
}

/** A pin as the map draws it, for a legend or a sheet. The text beside it says what it is. */
export function Pin({ colour, icon, sign, size = 36 }: Props) {
  const backgroundColor = mapColours[useScheme()][colour];
  return (
    <View aria-hidden style={[styles.pin, { backgroundColor, width: size, height: size }]}>
      {icon ? (
        <Icon name={icon} size={size / 2} colour="onFill" />
      ) : (
        <Text variant="label" colour="onFill" allowFontScaling={false}>
          {sign}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { alignItems: "center", justifyContent: "center", borderRadius: corner.pill },
});
