import type { InvoiceKind } from "@orloj/common";
import { IconTile } from "@/components/icon";

export const InvoiceIcon = ({ kind }: { kind: InvoiceKind }) =>
  kind === "invoice" ? (
    <IconTile name="receipt-outline" />
  ) : (
    <IconTile name="arrow-undo-outline" tone="success" />
  );
