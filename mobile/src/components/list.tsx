import type { FlashListProps } from "@shopify/flash-list";
import { useRuntime } from "@/hooks/use-runtime";
import { usePageContentStyle } from "./page";

// By default the list holds its rows still, and a new one would appear out of sight above them.
const STAY_AT_TOP = { disabled: true };
// By default the first screenful is drawn two rows at a time, with a layout pass after each two.
const FILL_AT_ONCE = { initialDrawBatchSize: 16 };

/** The scrolling content of an `unscrolled` page. It renders only the rows near the screen. */
export function List<Item>(props: FlashListProps<Item>) {
  const { RecyclingList } = useRuntime();
  return (
    <RecyclingList
      contentContainerStyle={usePageContentStyle()}
      maintainVisibleContentPosition={STAY_AT_TOP}
      overrideProps={FILL_AT_ONCE}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
