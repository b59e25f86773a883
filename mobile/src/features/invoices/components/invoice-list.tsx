import type { Invoice } from "@orloj/common";
import { FlashList } from "@shopify/flash-list";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { ErrorState } from "@/components/error-state";
import { usePageContentStyle } from "@/components/page";
import { SavedAge } from "@/components/saved-age";
import { Section } from "@/components/section";
import { Skeleton } from "@/components/skeleton";
import { space } from "@/constants/metrics";
import { useFormat } from "@/hooks/use-format";
import type { Format } from "@/lib/format";
import type { useInvoices } from "../api/invoices";
import { InvoiceRow } from "./invoice-row";

interface Props {
  invoices: Invoice[];
  query: ReturnType<typeof useInvoices>;
  onOpen: (id: string) => void;
}

/** The documents, with each month's name before its first. */
function underMonths(invoices: Invoice[], format: Format): (Invoice | string)[] {
  let heading: string | undefined;
  return invoices.flatMap((invoice) => {
    const month = format.month(invoice.issuedAt);
    if (month === heading) return [invoice];
    heading = month;
    return [month, invoice];
  });
}

export function InvoiceList({ invoices, query, onOpen }: Props) {
  const format = useFormat();
  const items = useMemo(() => underMonths(invoices, format), [invoices, format]);
  const more = query.isFetchNextPageError ? (
    <ErrorState error={query.error} onRetry={query.fetchNextPage} />
  ) : (
    <Skeleton rows={1} />
  );

  return (
    <FlashList
      data={items}
      getItemType={(item) => typeof item}
      keyExtractor={(item) => (typeof item === "string" ? item : item.id)}
      renderItem={({ item }) =>
        typeof item === "string" ? (
          <View style={styles.month}>
            <Section title={item} />
          </View>
        ) : (
          <InvoiceRow invoice={item} onOpen={onOpen} />
        )
      }
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
      }}
      onEndReachedThreshold={1}
      ListHeaderComponent={<SavedAge query={query} />}
      ListFooterComponent={query.hasNextPage ? more : null}
      contentContainerStyle={usePageContentStyle()}
    />
  );
}

const styles = StyleSheet.create({ month: { paddingTop: space.md, paddingBottom: space.sm } });
