const collator = new Intl.Collator("cs", { numeric: true });

/** 2 before 10, and Czech letters in their places. */
export const inNaturalOrder = (a: string, b: string): number => collator.compare(a, b);
