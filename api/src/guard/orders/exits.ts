import type { Position } from '@risk-guardian/core/market';
import {
  type Verdict,
  type Warning,
  closeParts,
  invalid,
  plainVerdict,
  volumeProblem,
} from '@risk-guardian/core/orders';
import { type Decimal, SECOND_MS, ZERO, big, greatest, lotsText, sum } from '@risk-guardian/core/values';
import { RequestError } from '@risk-guardian/core/wire';
import type { BrokerLink, TradeCommand, TradeOutcome } from '../../bridge/bridge';
import { withDeadline } from '../../time/clock';
import type { Account, BrokerState } from '../account/account';
import type { ExitIntent } from '../state/intents';
import { volumeAfterExits } from './in-flight';
import { openIntent, takeReply } from './intents';
import { isVerdict, linkForExit, placed, verdictOf } from './outcomes';
import { type OrderDependencies, earlierVerdict, once, recordVerdict } from './requests';
import { warningsForClosing } from './timing';

/** The longest that a way out waits for the database, which it does only so as not to be sent twice. */
const DATABASE_PATIENCE_MS = 100;
const READ_PATIENCE_MS = SECOND_MS;

type Open = Pick<BrokerState, 'positions' | 'orders'>;

/** With the stream down, the broker is asked. What was last seen stands in, but cannot show that nothing else is open. */
export async function whatIsOpen(
  account: Account,
  link: BrokerLink,
): Promise<{ open: Open | null; isCurrent: boolean }> {
  if (account.isLive) return { open: account.broker, isCurrent: true };
  const read = link.read(account.now()).catch(() => null);
  const fresh = await withDeadline(account.services.clock, READ_PATIENCE_MS, read, null);
  return { open: fresh ?? account.broker, isCurrent: fresh !== null };
}

export function isGone(outcome: TradeOutcome): boolean {
  return outcome.status === 'refused' && outcome.cause === 'gone';
}

export function earlierExit(account: Account, id: string | undefined): Promise<Verdict | null> {
  if (id === undefined) return Promise.resolve(null);
  const lookUp = earlierVerdict(account, id).catch(() => null);
  return withDeadline(account.services.clock, DATABASE_PATIENCE_MS, lookUp, null);
}

/** For a cancel, or a close of something that we do not know of, as after a restart with the stream still down. */
async function sendUntracked(
  account: Account,
  link: BrokerLink,
  command: TradeCommand,
  id: string | undefined,
  done: string,
): Promise<Verdict> {
  const outcome = await link.send(command);
  if (isGone(outcome)) {
    const earlier = await earlierExit(account, id);
    if (earlier) return earlier;
    const what = command.type === 'close' ? 'position' : 'order';
    throw new RequestError('notFound', `That ${what} is no longer at the broker.`);
  }
  const verdict = verdictOf(outcome, placed(done));
  recordVerdict(account, { id: id ?? null, sentAt: account.now(), request: command }, verdict);
  return verdict;
}

function partProblem(account: Account, position: Position, volume: Decimal): string | null {
  if (big(volume).gt(position.volume)) return `The position holds only ${lotsText(position.volume)}.`;
  const symbol = account.prices.symbols.get(position.symbol);
  return symbol && !big(volume).eq(position.volume) ? volumeProblem(volume, symbol, 'close') : null;
}

export function exitIntentFor(
  account: Account,
  position: Position,
  volume: Decimal,
  id: string | null,
): ExitIntent {
  const isWhole = big(volume).eq(position.volume);
  return {
    kind: 'exit',
    id,
    request: { type: 'close', positionId: position.id, volume: isWhole ? null : volume },
    sentAt: account.now(),
    reply: 'awaited',
    placed: {
      ...placed(`${volume} ${position.symbol} was closed.`),
      volume,
      warnings: warningsForClosing(account, [position]),
    },
    positionId: position.id,
    side: position.side,
    volumeAfter: greatest(ZERO, volumeAfterExits(account, position).minus(volume)).toFixed(),
  };
}

/** Sends an exit, in parts where it is above the broker's largest order, and gives one outcome for them all. */
export async function sendExit(
  account: Account,
  link: BrokerLink,
  position: Position,
  volume: Decimal,
  intent: ExitIntent,
): Promise<TradeOutcome> {
  const { id: positionId, symbol } = position;
  const spec = account.prices.symbols.get(symbol);
  const parts = spec ? closeParts(volume, spec) : [volume];
  const isWhole = big(volume).eq(position.volume);
  if (parts.length === 1) return link.send({ type: 'close', positionId, volume: isWhole ? null : volume });

  const outcomes = await Promise.all(
    parts.map((part) => link.send({ type: 'close', positionId, volume: part })),
  );
  const refusal = outcomes.find((outcome) => outcome.status === 'refused');
  const notClosed = parts.filter((_, index) => outcomes[index]?.status === 'refused');
  if (refusal && notClosed.length === parts.length) return refusal;
  if (refusal && !(isWhole && outcomes.some(isGone))) {
    const left = sum(notClosed);
    const message = `Only ${big(volume).minus(left).toFixed()} of ${lotsText(volume)} of ${symbol} was closed. ${refusal.message}`;
    account.state.intents.update(intent, {
      volumeAfter: left.plus(intent.volumeAfter).toFixed(),
      placed: plainVerdict('error', 'brokerRejected', message),
    });
  }
  return outcomes.find(({ status }) => status === 'unknown') ?? { status: 'done', orderId: null };
}

/** `part` null closes all of it. */
export async function sendClose(
  { account, reconcile }: OrderDependencies,
  positionId: string,
  part: Decimal | null,
  id: string | undefined,
): Promise<Verdict> {
  const link = linkForExit(account);
  if (isVerdict(link)) return link;
  const position = account.broker?.positions.find((held) => held.id === positionId);
  if (!position)
    return sendUntracked(
      account,
      link,
      { type: 'close', positionId, volume: part },
      id,
      'The position was closed.',
    );
  const problem = part && partProblem(account, position, part);
  if (problem) return invalid(problem);

  const volume = part ?? position.volume;
  const intent = exitIntentFor(account, position, volume, id ?? null);
  openIntent(account, intent);
  if (id !== undefined && big(volume).lt(position.volume))
    await withDeadline(account.services.clock, DATABASE_PATIENCE_MS, account.recorder.flush(), false);
  const verdict = takeReply(account, intent, await sendExit(account, link, position, volume, intent));
  reconcile();
  return verdict;
}

export function closePosition(
  dependencies: OrderDependencies,
  positionId: string,
  volume: Decimal | null,
  id: string | undefined,
): Promise<Verdict> {
  return once(dependencies, id, async () => {
    // Closing all of a position twice does no harm, so only a part waits to hear whether it was sent before.
    const earlier = volume === null ? null : await earlierExit(dependencies.account, id);
    return earlier ?? sendClose(dependencies, positionId, volume, id);
  });
}

/** What closing a position now would warn of; without one, closing them all. */
export function previewClose(account: Account, positionId: string | undefined): Warning[] {
  const positions = account.broker?.positions.filter(({ id }) => id === (positionId ?? id)) ?? [];
  return warningsForClosing(account, positions);
}

export function cancelOrder(
  dependencies: OrderDependencies,
  orderId: string,
  id: string | undefined,
): Promise<Verdict> {
  const { account } = dependencies;
  return once(dependencies, id, async () => {
    const link = linkForExit(account);
    if (isVerdict(link)) return link;
    return sendUntracked(account, link, { type: 'cancel', orderId }, id, 'The order was cancelled.');
  });
}
