export { usePrefetchInvoices } from "./api/invoices";
export { invoicesFeature } from "./feature";
