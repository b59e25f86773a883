import { VEHICLE_PHOTO_SIZE } from "@orloj/common";
import sharp from "sharp";
import { InvalidInput } from "../error/app.error";

const MAX_INPUT_PIXELS = 50_000_000;

// libvips would also read SVG, TIFF and more. Blocked loaders never see a byte of an upload.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({
  operation: ["VipsForeignLoadJpegBuffer", "VipsForeignLoadPngBuffer", "VipsForeignLoadWebpBuffer"],
});

/** An upright, small JPEG. Encoding it afresh drops all metadata, such as where it was taken. */
export async function cleanPhoto(upload: Buffer): Promise<Buffer> {
  try {
    return await sharp(upload, { autoOrient: true, limitInputPixels: MAX_INPUT_PIXELS })
      .resize(VEHICLE_PHOTO_SIZE, VEHICLE_PHOTO_SIZE, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      .jpeg({ quality: 78 })
      .toBuffer();
  } catch {
    throw new InvalidInput("PHOTO_UNREADABLE", { field: "base64" });
  }
}
