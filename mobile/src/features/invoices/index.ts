export { useLoadInvoicesAhead } from "./api/invoices";
export { invoicesFeature } from "./feature";
