import type { Position } from '@risk-guardian/core/market';
import {
  MONITOR_ONLY,
  type Verdict,
  guardUnavailable,
  invalid,
  plainVerdict,
  volumeProblem,
} from '@risk-guardian/core/orders';
import { type Decimal, SECOND_MS, ZERO, big, greatest, lotsText } from '@risk-guardian/core/values';
import { RequestError } from '@risk-guardian/core/wire';
import type { BrokerLink, TradeCommand } from '../../bridge/bridge';
import { withDeadline } from '../../time/clock';
import type { Account } from '../account/account';
import type { ExitIntent } from '../state/intents';
import { volumeAfterExits } from './context';
import { type Desk, answerIntent, earlierVerdict, once, verdictOf } from './desk';
import { openIntent, recordVerdict } from './intents';

/** The longest that a way out waits for the database, which it does only so as not to be sent twice. */
const DATABASE_PATIENCE_MS = 100;
const READ_PATIENCE_MS = SECOND_MS;

export const placed = (message: string): Verdict => plainVerdict('placed', null, message);

/** A way out needs no sync and no quote, only a link and a password that may trade. */
export function linkForExit({ link, broker }: Account): BrokerLink | Verdict {
  if (broker?.mode === 'monitor') return MONITOR_ONLY;
  return link ?? guardUnavailable('this account is not connected. Use MetaTrader.');
}

export function earlierExit(account: Account, id: string | undefined): Promise<Verdict | null> {
  if (id === undefined) return Promise.resolve(null);
  const lookUp = earlierVerdict(account, id).catch(() => null);
  return withDeadline(account.services.clock, DATABASE_PATIENCE_MS, lookUp, null);
}

/** For something that we do not know of, as after a restart with the stream still down: the broker may. */
async function sendBlind(
  account: Account,
  link: BrokerLink,
  command: TradeCommand,
  id: string | undefined,
  done: string,
): Promise<Verdict> {
  const outcome = await link.send(command);
  if (outcome.status === 'refused' && outcome.cause === 'gone') {
    const earlier = await earlierExit(account, id);
    if (earlier) return earlier;
    throw new RequestError(
      'notFound',
      `That ${command.type === 'close' ? 'position' : 'order'} is no longer at the broker.`,
    );
  }
  const verdict = verdictOf(outcome, placed(done));
  recordVerdict(account, { id: id ?? null, sentAt: account.now(), request: command }, verdict);
  return verdict;
}

function partProblem(account: Account, position: Position, volume: Decimal): string | null {
  if (big(volume).gt(position.volume)) return `The position holds only ${lotsText(position.volume)}.`;
  const symbol = account.prices.symbols.get(position.symbol);
  return symbol && !big(volume).eq(position.volume) ? volumeProblem(volume, symbol) : null;
}

/** `volume` null closes all of it. */
export async function sendClose(
  desk: Desk,
  positionId: string,
  volume: Decimal | null,
  id: string | undefined,
): Promise<Verdict> {
  const { account } = desk;
  const link = linkForExit(account);
  if ('result' in link) return link;
  const position = account.broker?.positions.find((held) => held.id === positionId);
  if (!position)
    return sendBlind(account, link, { type: 'close', positionId, volume }, id, 'The position was closed.');
  const problem = volume && partProblem(account, position, volume);
  if (problem) return invalid(problem);

  const isWhole = volume === null || big(volume).eq(position.volume);
  const command: TradeCommand = { type: 'close', positionId, volume: isWhole ? null : volume };
  const intent: ExitIntent = {
    kind: 'exit',
    id: id ?? null,
    request: command,
    sentAt: account.now(),
    reply: 'awaited',
    placed: placed(`${volume ?? position.volume} ${position.symbol} was closed.`),
    positionId,
    side: position.side,
    volumeAfter: greatest(
      ZERO,
      volumeAfterExits(account, position).minus(volume ?? position.volume),
    ).toFixed(),
  };
  openIntent(account, intent);
  if (!isWhole && id !== undefined)
    await withDeadline(account.services.clock, DATABASE_PATIENCE_MS, account.recorder.flush(), false);
  return answerIntent(desk, intent, await link.send(command));
}

export function closePosition(
  desk: Desk,
  positionId: string,
  volume: Decimal | null,
  id: string | undefined,
): Promise<Verdict> {
  // Closing all of a position twice does no harm, so only a part waits to hear whether it was sent before.
  return once(
    desk,
    id,
    async () => (volume && (await earlierExit(desk.account, id))) || sendClose(desk, positionId, volume, id),
  );
}

export function closeAll(desk: Desk, id: string | undefined): Promise<Verdict> {
  const { account } = desk;
  return once(desk, id, async () => {
    const link = linkForExit(account);
    if ('result' in link) return link;
    const fresh = account.isLive
      ? null
      : await withDeadline(
          account.services.clock,
          READ_PATIENCE_MS,
          link.read(account.now()).catch(() => null),
          null,
        );
    const positions = (fresh ?? account.broker)?.positions;
    if (!positions) return guardUnavailable('the broker cannot be reached. Use MetaTrader.');

    const oldestFirst = positions.toSorted((first, second) => first.openAt - second.openAt);
    const outcomes = await Promise.allSettled(
      oldestFirst.map((position) => sendClose(desk, position.id, null, undefined)),
    );
    const failures = outcomes.flatMap((outcome) =>
      outcome.status === 'fulfilled' && outcome.value.result !== 'placed' ? [outcome.value] : [],
    );
    const [failure] = failures;
    if (!failure) return placed(positions.length === 0 ? 'Nothing was open.' : 'Every position was closed.');
    return {
      ...failure,
      message: `${failures.length} of ${positions.length} positions may still be open. ${failure.message}`,
    };
  });
}

export function cancelOrder(desk: Desk, orderId: string, id: string | undefined): Promise<Verdict> {
  return once(desk, id, async () => {
    const link = linkForExit(desk.account);
    return 'result' in link
      ? link
      : sendBlind(desk.account, link, { type: 'cancel', orderId }, id, 'The order was cancelled.');
  });
}
