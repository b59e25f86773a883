import { VEHICLE_PHOTO_SIZE } from "@orloj/common";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from "expo-image-picker";

export type PhotoSource = "camera" | "gallery";

export async function pickPhoto(
  source: PhotoSource,
): Promise<{ base64: string } | "cancelled" | "denied"> {
  // The gallery is the system's own picker, which needs no permission.
  if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) return "denied";
  const launch = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
  const picked = (await launch({ mediaTypes: "images" })).assets?.[0];
  return picked ? { base64: await asSmallJpeg(picked) } : "cancelled";
}

async function asSmallJpeg({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const edit = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > VEHICLE_PHOTO_SIZE) {
    edit.resize({ [width > height ? "width" : "height"]: VEHICLE_PHOTO_SIZE });
  }
  const image = await edit.renderAsync();
  const { base64 } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.85,
    base64: true,
  });
  if (!base64) throw new Error("The photo could not be encoded");
  return base64;
}
