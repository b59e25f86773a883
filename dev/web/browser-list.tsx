import { useIsFocused } from "@react-navigation/native";
import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { Activity } from "react";

/** In a browser the rows of a covered page have no height, so an active list would draw them all. */
export function BrowserList<Item>(props: FlashListProps<Item>) {
  return (
    <Activity mode={useIsFocused() ? "visible" : "hidden"}>
      <FlashList {...props} />
    </Activity>
  );
}
