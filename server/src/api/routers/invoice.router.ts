import { byId } from "../../validators/general.validator";
import { invoiceQuery, packChoice, packQuery } from "../../validators/invoice.validator";
import type { InvoiceController } from "../controllers/invoice.controller";
import { route, type Route } from "../route";

export const invoiceRouter = ({
  invoiceController,
}: {
  invoiceController: InvoiceController;
}): Route[] => [
  route("GET /invoices", {
    summary: "List invoices and credit notes, newest first",
    signedIn: true,
    query: invoiceQuery,
    handle: invoiceController.list,
  }),
  route("GET /invoices/months", {
    summary: "List what each card was charged in each month, newest first",
    signedIn: true,
    handle: invoiceController.months,
  }),
  route("GET /invoices/export", {
    summary: "Download a month's pack: a ZIP of PDFs with a CSV, or the CSV alone",
    signedIn: true,
    query: packQuery,
    otherStatuses: { 422: "Too many documents for one pack" },
    handle: invoiceController.downloadPack,
  }),
  route("POST /invoices/export/mail", {
    summary: "Mail a month's pack, with each card's documents going to that card's address",
    signedIn: true,
    body: packChoice,
    status: 202,
    otherStatuses: { 422: "No documents, or too many for an e-mail", 429: "Mailed too often" },
    handle: invoiceController.mailPack,
  }),
  route("GET /invoices/:id/pdf", {
    summary: "Download a document",
    signedIn: true,
    params: byId,
    handle: invoiceController.pdf,
  }),
  route("POST /invoices/:id/resend", {
    summary: "Mail a document again, to its card's present invoice address",
    signedIn: true,
    params: byId,
    status: 202,
    otherStatuses: { 429: "Resent too often" },
    handle: invoiceController.resend,
  }),
  route("GET /sessions/:id/proof", {
    summary: "Download a proof of payment, to contest a fine",
    signedIn: true,
    params: byId,
    otherStatuses: { 409: "The session is pending or failed" },
    handle: invoiceController.proof,
  }),
];
