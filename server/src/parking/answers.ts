/** The gateway's final word on a charge or a refund. */
export type Settlement =
  { status: "succeeded"; reference?: string } | { status: "failed"; reason: string };

export type ChargeAnswer = Settlement | { status: "pending"; approvalUrl: string };

export type RegistryAnswer =
  { status: "accepted"; reference: string } | { status: "refused"; reason: string };
