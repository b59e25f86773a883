export type Permission = "granted" | "denied" | "undetermined";

export type AlertKind = "expiry" | "ended" | "unconfirmed" | "leave" | "arrival" | "paidHours";
export type AlertAction = "extend" | "mute";

export interface AlertContent {
  title: string;
  body: string;
  action?: { id: AlertAction; label: string };
  /** When it is due by the server's clock, in epoch milliseconds. */
  dueAt: number;
}

export interface AlertSubject {
  /** A session's id, or for `arrival` and `paidHours` a zone's code. */
  subjectId: string;
  kind: AlertKind;
}

export interface ScheduledAlert extends AlertSubject {
  /** By the phone's clock, in epoch milliseconds. */
  sendAt: number;
  content: AlertContent;
}

export interface OpenedAlert extends AlertSubject {
  action?: AlertAction;
}

export const alertId = ({ kind, subjectId }: AlertSubject): string => `${kind} ${subjectId}`;

export interface PushGateway {
  permission(): Promise<Permission>;
  /** Asks for leave to show alerts, unless the user has already answered. */
  register(): Promise<Permission>;
  /** Replaces any alert with the same `alertId`. A time that has passed means at once. */
  schedule(subjectId: string, kind: AlertKind, sendAt: Date, content: AlertContent): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels every alert, and takes those already shown out of the system's tray. */
  forgetAll(): Promise<void>;
  pending(): Promise<ScheduledAlert[]>;
  /** Reports taps, including the one that launched the app, until its result is called. */
  onOpen(listener: (alert: OpenedAlert) => void): () => void;
}
