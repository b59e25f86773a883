import type { Files, SecretStore } from "@/lib/services";

export const browserSecrets: SecretStore = {
  get: (key) => Promise.resolve(localStorage.getItem(key)),
  set: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  remove: (key) => Promise.resolve(localStorage.removeItem(key)),
};

const downloads: string[] = [];

export const browserFiles: Files = {
  share({ filename, contentType, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes], { type: contentType }));
    downloads.push(href);
    Object.assign(document.createElement("a"), { href, download: filename }).click();
    return Promise.resolve();
  },
  forgetAll: () => downloads.splice(0).forEach((href) => URL.revokeObjectURL(href)),
};
