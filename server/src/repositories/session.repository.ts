import type { SessionQuery } from "@orloj/common";
import type { Sql } from "../db/database";
import type { SessionRecord } from "../parking/session-record";
import { RETRY_PAUSE_SEC } from "../parking/steps";
import type { OwnedCard } from "./card.repository";
import { OWED_REFUNDS, PAYMENTS_OF_SESSION } from "./payment.repository";

export interface OwnedSession {
  userId: string;
  sessionId: string;
}

/** An account has one unfinished session at most for each of these. */
export interface Spot {
  userId: string;
  plate: string;
  zoneCode: string;
}

interface Schedule {
  changedAt: Date;
  dueAt: Date | null;
}

interface HistoryFilter extends Omit<SessionQuery, "date"> {
  userId: string;
  now: Date;
  overlapping?: { from: Date; until: Date };
}

// One statement is one snapshot, so a session never disagrees with its own payments.
const SESSION = `s.id, s.user_id as "userId", s.vehicle_id as "vehicleId", s.card_id as "cardId", s.note,
  s.plate_snapshot as "plateSnapshot", s.zone_code as "zoneCode", s.zone_name as "zoneName",
  s.zone_type as "zoneType", s.operator_id as "operatorId", s.lat, s.lon, s.tariff,
  s.max_stay_min as "maxStayMin", s.state, s.start_at as "startAt", s.end_at as "endAt",
  s.ended_early_at as "endedEarlyAt", s.registry_ref as "registryRef",
  s.registry_wanted as "registryWanted", s.registry_answered as "registryAnswered",
  s.registry_refusal as "registryRefusal",
  (select last4 from payment_cards where id = s.card_id) as "cardLast4",
  (select json_build_object('email', email, 'locale', locale, 'notifyExpiry', notify_expiry,
                            'expiryLeadMin', expiry_lead_min, 'notifyEnded', notify_ended)
   from users where id = $1) as owner,
  (${PAYMENTS_OF_SESSION}) as payments,
  (select coalesce(json_agg(json_build_object('id', id, 'kind', kind, 'sendAt', send_at)
                            order by send_at), '[]')
   from notifications where session_id = s.id) as alerts`;

const UNFINISHED = "s.state in ('pending', 'active')";
const UNFINISHED_OF_USER = `select user_id as "userId", id as "sessionId"
  from parking_sessions s where user_id = $1 and ${UNFINISHED}`;

/** Unfinished, and not merely waiting for the sweeper to expire it. `$2` is the present time. */
const LIVE = `(${UNFINISHED} and (s.end_at > $2
  or exists (select from payments where session_id = s.id and outcome = 'open')))`;

/** Instants inside JSON arrive as text. */
function revived(session: SessionRecord): SessionRecord {
  for (const alert of session.alerts) alert.sendAt = new Date(alert.sendAt);
  for (const payment of session.payments) {
    payment.createdAt = new Date(payment.createdAt);
    if (payment.type === "refund") continue;
    payment.coversFrom = new Date(payment.coversFrom);
    payment.deadlineAt = new Date(payment.deadlineAt);
  }
  return session;
}

const pageWhere = (condition: string) => `select ${SESSION}
  from (select s.id from parking_sessions s
        where s.user_id = $1 and ${condition}
          and (s.start_at, s.id) < (
                coalesce((select start_at from parking_sessions where id = $3 and user_id = $1),
                         case when $3 is null then timestamptz 'infinity' end),
                coalesce($3, $1))
          and strpos(s.plate_snapshot, $4) > 0
          and coalesce(s.ended_early_at, s.end_at) > $5 and s.start_at < $6
        order by s.start_at desc, s.id desc limit $7) page
  join parking_sessions s using (id)
  order by s.start_at desc, s.id desc`;

const PAGES = {
  // PostgreSQL wants every parameter mentioned.
  all: pageWhere("$2::timestamptz is not null"),
  live: pageWhere(LIVE),
  past: pageWhere(`not ${LIVE}`),
};

export class SessionRepository {
  async find(sql: Sql, { userId, sessionId }: OwnedSession): Promise<SessionRecord | undefined> {
    const session = await sql.first<SessionRecord>(
      `select ${SESSION} from parking_sessions s where s.id = $2`,
      [userId, sessionId],
    );
    return session?.userId === userId ? revived(session) : undefined;
  }

  async lock(tx: Sql, owned: OwnedSession): Promise<SessionRecord | undefined> {
    // A statement that waited for the lock would still see the payments as they were before.
    await tx.run("select from parking_sessions where id = $1 for no key update", [owned.sessionId]);
    return this.find(tx, owned);
  }

  /** Newest first. */
  async page(sql: Sql, filter: HistoryFilter): Promise<SessionRecord[]> {
    const { userId, now, state = "all", before, plate = "", overlapping, limit } = filter;
    const { from, until } = overlapping ?? { from: "-infinity", until: "infinity" };
    const values = [userId, now, before, plate, from, until, limit];
    return (await sql.rows<SessionRecord>(PAGES[state], values)).map(revived);
  }

  listUnfinished(sql: Sql, userId: string): Promise<OwnedSession[]> {
    return sql.rows(UNFINISHED_OF_USER, [userId]);
  }

  findUnfinished(sql: Sql, { userId, plate, zoneCode }: Spot): Promise<OwnedSession | undefined> {
    const text = `${UNFINISHED_OF_USER} and plate_snapshot = $2 and zone_code = $3`;
    return sql.first(text, [userId, plate, zoneCode]);
  }

  async anyLiveOnCard(
    sql: Sql,
    { userId, cardId, now }: OwnedCard & { now: Date },
  ): Promise<boolean> {
    const found = await sql.run(
      `select from parking_sessions s
       where s.user_id = $1 and ${LIVE} and (s.card_id = $3 or exists (
         select from payments where session_id = s.id and card_id = $3 and outcome <> 'void'))`,
      [userId, now, cardId],
    );
    return found > 0;
  }

  async anyUnsettled(sql: Sql, { userId, now }: { userId: string; now: Date }): Promise<boolean> {
    const found = await sql.run(
      `select from parking_sessions s
       where s.user_id = $1 and (${LIVE} or s.registry_answered < s.registry_wanted
         or s.id in (select session_id from payments where status = 'pending')
         or s.id in (select session_id from (${OWED_REFUNDS}) owed))
       limit 1`,
      [userId, now],
    );
    return found > 0;
  }

  async insert(tx: Sql, session: SessionRecord, { changedAt, dueAt }: Schedule): Promise<void> {
    const { id, userId, vehicleId, cardId, plateSnapshot, state, startAt, endAt } = session;
    const { zoneCode, zoneName, zoneType, operatorId, lat, lon, tariff, maxStayMin } = session;
    await tx.run(
      `insert into parking_sessions
         (id, user_id, vehicle_id, card_id, plate_snapshot, state, start_at, end_at, changed_at, due_at,
          zone_code, zone_name, zone_type, operator_id, lat, lon, tariff, max_stay_min)
       values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18)`,
      [
        ...[id, userId, vehicleId, cardId, plateSnapshot, state, startAt, endAt, changedAt, dueAt],
        ...[zoneCode, zoneName, zoneType, operatorId, lat, lon, tariff, maxStayMin],
      ],
    );
  }

  async update(tx: Sql, session: SessionRecord, { changedAt, dueAt }: Schedule): Promise<void> {
    const { id, state, endAt, endedEarlyAt, cardId } = session;
    const { registryRef, registryWanted, registryAnswered, registryRefusal } = session;
    await tx.run(
      `update parking_sessions
       set state = $2, end_at = $3, ended_early_at = $4, card_id = $5, changed_at = $6, due_at = $7,
           registry_ref = $8, registry_wanted = $9, registry_answered = $10, registry_refusal = $11
       where id = $1`,
      [
        ...[id, state, endAt, endedEarlyAt, cardId, changedAt, dueAt],
        ...[registryRef, registryWanted, registryAnswered, registryRefusal],
      ],
    );
  }

  async saveAlerts(tx: Sql, { id, alerts }: SessionRecord): Promise<void> {
    await tx.run(
      `with planned as (
         select * from json_to_recordset($2) as alert (id uuid, kind text, "sendAt" timestamptz)
       ), dropped as (
         delete from notifications where session_id = $1 and kind not in (select kind from planned)
       )
       insert into notifications (session_id, id, kind, send_at) select $1, * from planned
       on conflict (session_id, kind) do update set send_at = excluded.send_at`,
      [id, JSON.stringify(alerts)],
    );
  }

  async remove(tx: Sql, sessionId: string): Promise<void> {
    await tx.run("delete from parking_sessions where id = $1", [sessionId]);
  }

  async setNote(sql: Sql, { userId, sessionId }: OwnedSession, note: string | null): Promise<void> {
    await sql.run(
      "update parking_sessions set note = nullif($3, '') where user_id = $1 and id = $2",
      [userId, sessionId, note],
    );
  }

  async blankPlatesAndNotes(sql: Sql, userId: string): Promise<void> {
    const text = "update parking_sessions set plate_snapshot = '', note = null where user_id = $1";
    await sql.run(text, [userId]);
  }

  /** Puts each off by an eighth of the time it has been stuck, so a failed try needs no write. */
  claimDue(sql: Sql, { now, limit }: { now: Date; limit: number }): Promise<OwnedSession[]> {
    return sql.rows(
      `update parking_sessions
       set due_at = $1 + least(greatest(($1 - changed_at) / 8, $3 * interval '1 s'), $4 * interval '1 s')
       where id = any (array(select id from parking_sessions where due_at <= $1
                             order by due_at limit $2 for no key update skip locked))
       returning user_id as "userId", id as "sessionId"`,
      [now, limit, RETRY_PAUSE_SEC.shortest, RETRY_PAUSE_SEC.longest],
    );
  }
}
