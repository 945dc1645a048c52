import type { GuardEvent } from '@risk-guardian/core/wire';
import type { Tables } from '../db/tables';

type EventRow = Tables['guard_events'];

export function eventFromRow({ serial, kind, reason, message, detail, at }: EventRow): GuardEvent {
  return {
    id: String(serial),
    kind,
    reason,
    message,
    at,
    detail: JSON.parse(detail) as GuardEvent['detail'],
  };
}

export function rowOfEvent(
  accountId: string,
  { id, kind, reason, message, detail, at }: GuardEvent,
): EventRow {
  return {
    account_id: accountId,
    serial: Number(id),
    kind,
    reason,
    message,
    detail: JSON.stringify(detail),
    at,
  };
}
