import { type GuardEvent, guardEvent } from '@risk-guardian/core/wire';
import { z } from 'zod';
import type { Tables } from '../db/tables';

type StoredEvent = Tables['guard_events'];

const storedDetail = guardEvent.shape.detail.extend({ until: z.number().optional() });

export function eventFromRow({ serial, kind, reason, message, detail, at }: StoredEvent): GuardEvent {
  return {
    id: String(serial),
    kind,
    reason,
    message,
    at,
    detail: storedDetail.parse(JSON.parse(detail)),
  };
}

export function rowOfEvent(
  accountId: string,
  { id, kind, reason, message, detail, at }: GuardEvent,
): StoredEvent {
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
