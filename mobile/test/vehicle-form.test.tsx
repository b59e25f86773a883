import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClientProvider } from "@tanstack/react-query";
import { configure, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { requestCameraPermissionsAsync } from "expo-image-picker";
import { I18nextProvider } from "react-i18next";
import { View } from "react-native";
import { vehiclesFeature } from "@/features/vehicles";
import { i18n } from "@/lib/i18n";
import { useIdentity } from "@/lib/identity";
import { createQueryClient } from "@/lib/query-cache";
import { RuntimeContext } from "@/lib/runtime";

configure({ asyncUtilTimeout: 60_000 });

// A browser always grants the camera, so a refusal can only be tried here.
jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const Stack = createNativeStackNavigator();

test("the camera is asked for only when used, and a vehicle is saved though it was refused", async () => {
  const saved = [];
  const routes = {
    "GET /vehicles": () => [...saved],
    "POST /vehicles": ({ body }) => (saved[0] = { id: "car", photoUrl: null, ...body }),
  };
  const runtime = {
    api: { callAsUser: async (key, request) => routes[key](request) },
    openSettings: jest.fn(),
  };
  useIdentity.setState({ userId: "driver" });
  render(
    <I18nextProvider i18n={i18n}>
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={createQueryClient()}>
          <NavigationContainer
            initialState={{ routes: [{ name: "Tabs" }, { name: "VehicleForm" }] }}
          >
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Tabs" component={View} />
              <Stack.Screen name="VehicleForm" component={vehiclesFeature.pages.VehicleForm} />
            </Stack.Navigator>
          </NavigationContainer>
        </QueryClientProvider>
      </RuntimeContext>
    </I18nextProvider>,
  );

  fireEvent.changeText(await screen.findByLabelText("Number plate"), "1ab 2345");
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();

  fireEvent.press(screen.getByText("Camera"));
  fireEvent.press(await screen.findByText("Open settings"));
  expect(runtime.openSettings).toHaveBeenCalledTimes(1);

  fireEvent.press(screen.getByText("Save"));
  await waitFor(() => expect(screen.queryByText("Save")).not.toBeOnTheScreen());
  expect(saved).toMatchObject([{ plate: "1AB2345" }]);
});
