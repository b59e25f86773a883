import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useSignedIn } from "@/hooks/use-signed-in";
import { themed } from "@/hooks/use-theme";
import { useIdentity } from "@/lib/identity";
import { useGoToMap } from "../hooks/use-go-to-map";

/**
 * Keeps the tabs behind the sign-in page until someone signs in or goes on as a guest. It acts only
 * when the tabs come to the front, so a page that a link opened is left alone.
 */
export function SignInGate() {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const goToMap = useGoToMap();
  const tabsAreInFront = useIsFocused();
  const signedIn = useSignedIn();
  const mustChoose = !useIdentity((identity) => identity.isGuest) && !signedIn;
  const wasSignedIn = useRef(signedIn);

  useEffect(() => {
    const isOpeningLink = navigation.getState().routes.at(-1)?.name === "OpenLink";
    if (wasSignedIn.current && !signedIn && !isOpeningLink) goToMap();
    wasSignedIn.current = signedIn;
  }, [signedIn, navigation, goToMap]);

  useEffect(() => {
    if (mustChoose && tabsAreInFront) navigation.navigate("SignIn");
  }, [mustChoose, tabsAreInFront, navigation]);

  return mustChoose ? <View style={[StyleSheet.absoluteFill, styles.cover]} /> : null;
}

const useStyles = themed((palette) =>
  StyleSheet.create({ cover: { backgroundColor: palette.ground } }),
);
