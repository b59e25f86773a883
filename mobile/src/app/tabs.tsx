import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/icon";
import { column } from "@/constants/metrics";
import { AccountPage } from "@/features/account";
import { MapPage } from "@/features/map";
import { ParkingPage } from "@/features/parking";
import { TransportPage } from "@/features/transport";
import { usePalette } from "@/hooks/use-theme";
import type { TabParams } from "@/lib/navigation";
import { features } from "./features";

const Tab = createBottomTabNavigator<TabParams>();

const TABS = [
  { name: "Map", icon: "map", component: MapPage },
  { name: "Parking", icon: "car", component: ParkingPage },
  { name: "Transport", icon: "train", component: TransportPage },
  { name: "Account", icon: "person", component: AccountPage },
] as const;

const BAR_HEIGHT = 64;
const BAR_PADDING = 4;

/** The foot of the stack. It is never removed, so it also carries the features' background work. */
export function Tabs() {
  const { t } = useTranslation();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const margin = (useWindowDimensions().width - column.maxWidth) / 2;
  return (
    <>
      <Tab.Navigator
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: palette.text,
          tabBarInactiveTintColor: palette.muted,
          tabBarLabelPosition: "below-icon",
          // The bar has a fixed height. This is already so on iOS, but Android would clip the labels.
          tabBarAllowFontScaling: false,
          tabBarLabelStyle: {
            fontFamily: "System",
            fontSize: 12,
            lineHeight: 16,
            fontWeight: "500",
          },
          tabBarStyle: {
            height: BAR_HEIGHT + bottom,
            paddingTop: BAR_PADDING,
            paddingBottom: BAR_PADDING + bottom,
            ...(margin > 0 && { paddingHorizontal: margin }),
            elevation: 0,
          },
        }}
      >
        {TABS.map(({ name, icon, component }) => (
          <Tab.Screen
            key={name}
            name={name}
            component={component}
            options={{
              title: t(`tabs.${name}`),
              tabBarIcon: ({ focused }) => (
                <Icon
                  name={focused ? icon : `${icon}-outline`}
                  size={23}
                  colour={focused ? "text" : "muted"}
                />
              ),
            }}
          />
        ))}
      </Tab.Navigator>
      {features.map(({ Background }, index) => Background && <Background key={index} />)}
    </>
  );
}
