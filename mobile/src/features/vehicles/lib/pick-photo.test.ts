import { launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { expect, test, vi } from "vitest";
import { pickPhoto } from "./pick-photo";

vi.mock("expo-image-manipulator", () => ({}));
vi.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: vi.fn(async () => ({ granted: false })),
  launchCameraAsync: vi.fn(),
  launchImageLibraryAsync: async () => ({ canceled: true, assets: null }),
}));

test("only the camera asks for permission, and a refusal is an outcome and no error", async () => {
  expect(await pickPhoto("gallery")).toBe("cancelled");
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();

  expect(await pickPhoto("camera")).toBe("denied");
  expect(launchCameraAsync).not.toHaveBeenCalled();
});
