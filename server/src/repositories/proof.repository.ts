import type { SessionState } from "@orloj/common";
import type { Sql } from "../db/database";
import type { ProvenParking } from "../documents/proof-pdf";

export class ProofRepository {
  find(
    sql: Sql,
    { userId, sessionId }: { userId: string; sessionId: string },
  ): Promise<(ProvenParking & { state: SessionState }) | undefined> {
    return sql.first(
      `select s.state, u.locale, s.plate_snapshot as plate, s.zone_code as "zoneCode",
              s.zone_name as "zoneName", s.start_at as "startAt", s.end_at as "endAt",
              s.ended_early_at as "endedEarlyAt", s.registry_ref as "registryRef",
              (select json_agg(json_build_object(
                        'type', p.type, 'amountMinor', p.amount_minor, 'at', p.settled_at,
                        'documentNumber', i.number, 'cardLast4', i.particulars->>'cardLast4'
                      ) order by p.position)
                 from payments p
                 left join invoices i on i.payment_id = p.id
                where p.session_id = s.id and p.status = 'succeeded') as payments
         from parking_sessions s
         join users u on u.id = s.user_id
        where s.id = $2 and s.user_id = $1`,
      [userId, sessionId],
    );
  }
}
