import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { Files } from "@/lib/services";

const folder = () => new Directory(Paths.cache, "shared");

export const sharedFiles: Files = {
  async share({ filename, contentType, bytes }) {
    const file = new File(folder(), filename);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType: contentType });
  },

  forgetAll() {
    if (folder().exists) folder().delete();
  },
};
