import { searchWords, type Line } from "@orloj/common";

export function matchesName(name: string, typed: string): boolean {
  const parts = searchWords(name);
  return searchWords(typed).every((word) => parts.some((part) => part.startsWith(word)));
}

/** Lines by their code, the shortest first, and lines by the places in their name. */
export function findLines(lines: Line[], typed: string): { byCode: Line[]; byName: Line[] } {
  const code = searchWords(typed).join("");
  if (code === "") return { byCode: [], byName: [] };
  const codeOf = (line: Line) => searchWords(line.code).join("");

  const byCode = lines
    .filter((line) => codeOf(line).startsWith(code))
    .sort((a, b) => a.code.length - b.code.length);
  const byName = lines.filter((line) => matchesName(line.name, typed) && !byCode.includes(line));
  return { byCode, byName };
}
