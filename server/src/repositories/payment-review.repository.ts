import type { PaymentType } from "@orloj/common";
import type { Sql } from "../db/database";
import { OWED_REFUNDS } from "./payment.repository";
import type { OwnedSession } from "./session.repository";

interface Trouble extends OwnedSession {
  since: Date;
  reason: string | null;
}

export interface PaymentTrouble extends Trouble {
  paymentId: string;
  type: PaymentType;
  amountMinor: number;
}

export interface RegistryTrouble extends Trouble {
  zoneCode: string;
}

const PAYMENT = `id as "paymentId", user_id as "userId", session_id as "sessionId", type,
  amount_minor as "amountMinor", created_at as since, failure_reason as reason`;

const REGISTRATIONS = `select id as "sessionId", user_id as "userId", zone_code as "zoneCode",
  changed_at as since, registry_refusal as reason from parking_sessions`;

/** Finds what needs a person, oldest first. */
export class PaymentReviewRepository {
  pendingSince(sql: Sql, instant: Date): Promise<PaymentTrouble[]> {
    return sql.rows(
      `select ${PAYMENT} from payments where status = 'pending' and created_at <= $1 order by since`,
      [instant],
    );
  }

  owedRefunds(sql: Sql): Promise<PaymentTrouble[]> {
    return sql.rows(`select ${PAYMENT} from (${OWED_REFUNDS}) owed order by since`);
  }

  unregisteredSince(sql: Sql, instant: Date): Promise<RegistryTrouble[]> {
    return sql.rows(
      `${REGISTRATIONS} where due_at is not null and registry_answered < registry_wanted
         and changed_at <= $1 order by since`,
      [instant],
    );
  }

  refusedCorrections(sql: Sql): Promise<RegistryTrouble[]> {
    return sql.rows(`${REGISTRATIONS} where registry_refusal is not null order by since`);
  }
}
