import { useIsFocused } from "@react-navigation/native";
import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { Activity, useDeferredValue, useState } from "react";

/** In a browser the rows of a covered page have no height, so an active list would draw them all. */
export function BrowserList<Item>(props: FlashListProps<Item>) {
  const isFocused = useIsFocused();
  // A hidden list throws if it loses rows, so it gets no news until a render after it is shown.
  const isAwake = useDeferredValue(isFocused) && isFocused;
  const [shown, setShown] = useState(props);
  if (isAwake && shown !== props) setShown(props);
  return (
    <Activity mode={isFocused ? "visible" : "hidden"}>
      <FlashList {...shown} />
    </Activity>
  );
}
