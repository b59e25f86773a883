import sharp from "sharp";

export const picture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: "teal" } });

export const smallPhotoUpload = async () => ({
  base64: (await picture(8, 6).png().toBuffer()).toString("base64"),
});
