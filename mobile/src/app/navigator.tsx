import { PortalProvider } from "@gorhom/portal";
import {
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type Theme,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { createURL } from "expo-linking";
import type { ComponentType } from "react";
import { DialogHost } from "@/components/dialog";
import { UnderOverlays } from "@/components/overlay";
import { ToastHost } from "@/components/toast";
import { palettes } from "@/constants/palette";
import { themed } from "@/hooks/use-theme";
import type { Pages, StackParams } from "@/lib/navigation";
import { features } from "./features";
import { Tabs } from "./tabs";

const PageStack = createNativeStackNavigator<StackParams>();

const pages = features.flatMap((feature) => Object.entries(feature.pages ?? {})) as [
  keyof Pages,
  ComponentType,
][];

const links = Object.fromEntries(
  features.flatMap((feature) => Object.entries(feature.links ?? {})),
);

const linking: LinkingOptions<StackParams> = {
  prefixes: [createURL("/")],
  config: { initialRouteName: "Tabs", screens: { Tabs: "", ...links } },
  // On Android the gateway's pages also return by a link, which mustn't close the page in front.
  filter: (url) => Object.values(links).some((path) => url.includes(`/${path}`)),
  // Links only lead in. Written to a browser's address bar, a page's parameters would outlive it.
  getPathFromState: () => "/",
};

export function Navigator({ onReady }: { onReady: () => void }) {
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <PortalProvider>
        <UnderOverlays>
          <PageStack.Navigator
            screenOptions={({ route }) => ({
              headerShown: false,
              // A newcomer starts there, and shouldn't glimpse the map first.
              animation: route.name === "SignIn" ? "none" : "default",
            })}
          >
            <PageStack.Screen name="Tabs" component={Tabs} />
            {pages.map(([name, component]) => (
              <PageStack.Screen key={name} name={name} component={component} />
            ))}
          </PageStack.Navigator>
        </UnderOverlays>
        <DialogHost />
      </PortalProvider>
      <ToastHost />
    </NavigationContainer>
  );
}

const useNavigationTheme = themed((palette): Theme => ({
  dark: palette === palettes.dark,
  fonts: DefaultTheme.fonts,
  colors: {
    primary: palette.accent,
    background: palette.ground,
    card: palette.card,
    text: palette.text,
    border: palette.border,
    notification: palette.dangerFill,
  },
}));
