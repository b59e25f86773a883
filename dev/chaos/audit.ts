import {
  addMinutes,
  MINUTE_MS,
  price,
  STAY_STEP_MIN,
  type Payment,
  type SessionState,
  type Tariff,
} from "@orloj/common";
import type { Sql } from "../../server/src/db/database";
import type { Ledger } from "../stand-ins/money";
import type { Street } from "./driver";

interface SessionRow {
  id: string;
  state: SessionState;
  plate: string;
  zoneCode: string;
  tariff: Tariff;
  startAt: Date;
  endAt: Date;
  endedAt: Date;
  grantedMin: number;
  netMinor: number;
}

type PaymentRow = Pick<Payment, "id" | "type" | "amountMinor" | "status" | "outcome">;

interface DocumentRow {
  paymentId: string;
  kind: string;
  amountMinor: number;
  number: string;
  /** Its place among the year's documents. */
  place: number;
}

/** One party's account of things: for each id, the facts that it holds. */
type Book = [id: string, ...facts: unknown[]][];

function differences(subject: string, expected: Book, found: Book): string[] {
  const read = (book: Book) => {
    const facts = new Map<string, string>();
    for (const [id, ...rest] of book) facts.set(id, (facts.get(id) ?? "") + JSON.stringify(rest));
    return facts;
  };
  const [wanted, held] = [read(expected), read(found)];
  return [...new Set([...wanted.keys(), ...held.keys()])]
    .filter((id) => wanted.get(id) !== held.get(id))
    .map(
      (id) =>
        `${subject} ${id}: expected ${wanted.get(id) ?? "nothing"}, found ${held.get(id) ?? "nothing"}`,
    );
}

function priceOfTimeKept({ state, tariff, startAt, endAt, endedAt }: SessionRow): number {
  if (state === "failed") return 0;
  const unusedSteps = Math.floor(
    (endAt.getTime() - endedAt.getTime()) / (STAY_STEP_MIN * MINUTE_MS),
  );
  return price(tariff, startAt, addMinutes(endAt, -unusedSteps * STAY_STEP_MIN));
}

export async function findUnsettled(sql: Sql): Promise<string[]> {
  const rows = await sql.rows<{ line: string }>(
    `select 'unsettled payment ' || id as line from payments
     where status = 'pending' or outcome = 'open' or (type = 'refund' and status = 'failed')
     union all
     select 'unsettled session ' || id from parking_sessions
     where state = 'pending' or registry_answered < registry_wanted or registry_refusal is not null`,
  );
  return rows.map(({ line }) => line);
}

/** Holds the stand-ins' books against the tables, sharing no code with the server but the price. */
export async function audit(sql: Sql, ledger: Ledger, told: Street["told"]): Promise<string[]> {
  const sessions = await sql.rows<SessionRow>(
    `select s.id, state, plate_snapshot as plate, zone_code as "zoneCode", tariff,
            start_at as "startAt", end_at as "endAt", coalesce(ended_early_at, end_at) as "endedAt",
            coalesce(sum(minutes) filter (where outcome = 'applied'), 0)::int as "grantedMin",
            coalesce(sum(case type when 'refund' then -amount_minor else amount_minor end)
                     filter (where status = 'succeeded'), 0)::int as "netMinor"
     from parking_sessions s left join payments on session_id = s.id group by s.id`,
  );
  const payments = await sql.rows<PaymentRow>(
    `select id, type, amount_minor as "amountMinor", status, outcome from payments`,
  );
  const documents = await sql.rows<DocumentRow>(
    `select payment_id as "paymentId", kind, abs(amount_minor) as "amountMinor", number,
            (row_number() over (partition by split_part(number, '-', 2) order by number))::int as place
     from invoices`,
  );
  const moved = payments.filter(
    ({ status, amountMinor }) => status === "succeeded" && amountMinor > 0,
  );
  const granted = sessions.filter(({ state }) => state !== "failed");
  const outcomes = new Map(payments.map(({ id, outcome }) => [id, outcome]));

  return [
    ...differences(
      "the gateway's ledger for",
      moved.map((p) => [p.id, p.type === "refund" ? "refund" : "charge", p.amountMinor]),
      ledger.movements.map((m) => [m.key, m.type, m.amountMinor]),
    ),
    ...differences(
      "the document of",
      moved.map((p) => [p.id, p.type === "refund" ? "creditNote" : "invoice", p.amountMinor]),
      documents.map((d) => [d.paymentId, d.kind, d.amountMinor]),
    ),
    ...differences(
      "the count in document number",
      documents.map((d) => [d.number, d.place]),
      documents.map((d) => [d.number, Number(d.number.split("-").at(-1))]),
    ),
    ...differences(
      "the net amount of",
      sessions.map((s) => [s.id, priceOfTimeKept(s)]),
      sessions.map((s) => [s.id, s.netMinor]),
    ),
    ...differences(
      "the end of",
      sessions.flatMap((s) =>
        s.grantedMin > 0 ? [[s.id, addMinutes(s.startAt, s.grantedMin)]] : [],
      ),
      granted.map((s) => [s.id, s.endAt]),
    ),
    ...differences(
      "the registration of",
      granted.map((s) => [s.id, s.plate, s.zoneCode, s.startAt, s.endedAt]),
      ledger.registrations.map((r) => [r.sessionId, r.plate, r.zoneCode, r.from, r.until]),
    ),
    ...differences(
      "what the driver was told of",
      told,
      told.map(([key]) => [key, outcomes.get(key)]),
    ),
    ...(await findUnsettled(sql)),
  ];
}

/** What the run brought about, to show that the audit had something to judge. */
export const countOutcomes = (sql: Sql): Promise<Record<string, number>> =>
  sql.one(
    `select (select count(*) from parking_sessions)::int as sessions,
            count(*)::int as payments,
            (select count(*) from invoices)::int as documents,
            count(*) filter (where type = 'extension')::int as extensions,
            count(*) filter (where type = 'refund')::int as refunds,
            count(*) filter (where amount_minor = 0)::int as "purchases with nothing to pay",
            count(*) filter (where void_cause = 'declined')::int as "purchases declined",
            count(*) filter (where void_cause = 'registryRefused')::int as "purchases refused",
            count(*) filter (where void_cause = 'timedOut')::int as "purchases timed out",
            count(*) filter (where void_cause = 'cancelled')::int as "purchases cancelled"
     from payments`,
  );
