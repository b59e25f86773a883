/** Which vehicle or card the driver wants. */
export interface Choice {
  id?: string;
  /** Those that existed when the driver left to add one, so that the new one can be told. */
  idsBeforeAdding?: string[];
}

/** The one just added, else the one picked, else the usual one, else the first. */
export function chosenFrom<Item extends { id: string }>(
  items: Item[] = [],
  { id, idsBeforeAdding }: Choice = {},
  usualId?: string,
): Item | undefined {
  return (
    items.find((item) => idsBeforeAdding && !idsBeforeAdding.includes(item.id)) ??
    items.find((item) => item.id === id) ??
    items.find((item) => item.id === usualId) ??
    items[0]
  );
}
