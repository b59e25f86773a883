import type { FlashListProps } from "@shopify/flash-list";
import { useEffect, useState } from "react";
import { useRuntime } from "@/hooks/use-runtime";
import { afterPaint } from "@/lib/after-paint";
import { usePageContentStyle } from "./page";

// By default the list holds its rows still, and a new one would appear out of sight above them.
const STAY_AT_TOP = { disabled: true };
// By default the first screenful is drawn two rows at a time, with a layout pass after each two.
const FILL_AT_ONCE = { initialDrawBatchSize: 16 };
const DRAW_DISTANCE = 240;
const DRAW_DISTANCE_STEP = 80;

/** The scrolling content of an `unscrolled` page. It renders only the rows near the screen. */
export function List<Item>(props: FlashListProps<Item>) {
  const { RecyclingList } = useRuntime();
  const drawDistance = useGrowingDrawDistance(Boolean(props.data?.length));
  return (
    <RecyclingList
      contentContainerStyle={usePageContentStyle()}
      maintainVisibleContentPosition={STAY_AT_TOP}
      drawDistance={drawDistance}
      overrideProps={FILL_AT_ONCE}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

/** Adds the rows below the screen a few at a time, since all at once would hold up the next touch. */
function useGrowingDrawDistance(hasRows: boolean): number {
  const [distance, setDistance] = useState(0);
  useEffect(() => {
    if (hasRows && distance < DRAW_DISTANCE)
      afterPaint(() => setDistance(distance + DRAW_DISTANCE_STEP));
  }, [hasRows, distance]);
  return distance;
}
