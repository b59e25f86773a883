import { onceEach } from "../search/once-each";

const CLOSING = Buffer.from("]");

/**
 * Writes arrays of records that are asked for far more often than they change. Each record is
 * written once, and kept as bytes because encoding Czech text costs as much as writing it.
 */
export function jsonListWriter<Item extends object>(
  view: (item: Item) => unknown = (item) => item,
) {
  const afterComma = onceEach((item: Item) => Buffer.from(`,${JSON.stringify(view(item))}`));
  return (items: readonly Item[]): Buffer => {
    if (items.length === 0) return Buffer.from("[]");
    return Buffer.concat([...items.map(afterComma), CLOSING]).fill("[", 0, 1);
  };
}
