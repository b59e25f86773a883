/** Lower-case words without diacritics or punctuation: "I. P. Pavlova" gives i, p, pavlova. */
export const searchWords = (text: string): string[] =>
  text
    .normalize("NFD")
    .replace(/\p{M}/gu, "")
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu) ?? [];
