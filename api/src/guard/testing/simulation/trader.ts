import type { Side } from '@risk-guardian/core/market';
import type { Order, Verdict } from '@risk-guardian/core/orders';
import type { RulePatch } from '@risk-guardian/core/rules';
import { type Decimal, big, floorToStep } from '@risk-guardian/core/values';
import { RequestError } from '@risk-guardian/core/wire';
import type { Auditor } from './auditor';
import { bookMoney, correctBaseline } from './corrections';
import type { Dice } from './dice';
import type { Wish } from './exit-audit';
import type { SimulatedServer } from './simulated-server';
import type { World } from './world';

export const SYMBOLS = ['EURUSD', 'USDJPY', 'XAUUSD'];

export function someRules(dice: Dice): RulePatch {
  return {
    armed: dice.chance(0.85),
    autoProtect: dice.chance(0.95),
    dailyLossLimit: dice.pick([null, '1000', '1500', '2000', '3000']),
    ownDailyLimit: dice.pick([null, null, null, '1200']),
    maxDrawdown: dice.pick([null, '4000', '6000', '10000']),
    autoProtectBufferPct: dice.pick(['0', '5', '10', '25']),
    riskPerTradePct: dice.pick([null, null, '0.5', '1']),
    maxTradesPerDay: dice.pick([null, 3, 5, 8]),
    cooldownMinutes: dice.pick([null, null, 1, 3]),
    newsBlackoutMinutes: dice.pick([null, null, 1, 2]),
    requireSL: dice.chance(0.3),
    protectiveStops: dice.chance(0.5),
    closeOutsideTrades: dice.chance(0.3),
  };
}

/** Trades too large, from the app and from a terminal, taps twice, and fiddles with the rules. */
export class Trader {
  readonly verdicts = new Map<string, number>();
  readonly #world: World;
  readonly #server: SimulatedServer;
  readonly #auditor: Auditor;
  #serial = 0;
  /** The run of the server that has yet to answer an edit. */
  #editingWith: unknown = null;

  constructor(world: World, server: SimulatedServer, auditor: Auditor) {
    this.#world = world;
    this.#server = server;
    this.#auditor = auditor;
  }

  act(): void {
    const { dice } = this.#world;
    const roll = dice.between(0, 100);
    if (roll < 38) for (let count = dice.pick([1, 1, 1, 3]); count > 0; count -= 1) this.#order();
    else if (roll < 54) this.#exit();
    else if (roll < 66) this.#inTerminal();
    else if (roll < 71) this.#moveStopInTerminal();
    else if (roll < 80) this.#editRules();
    else if (roll < 84) this.#moveStop();
    else if (roll < 89) bookMoney(this.#world);
    else if (roll < 90) correctBaseline(this.#world, this.#server, this.#auditor);
    else void this.#server.show();
  }

  /** Opens a position in the terminal, or widens or removes a stop there. */
  meddle(): void {
    const { dice, account } = this.#world;
    if (account.record.holdings.length > 0 && dice.chance(0.6)) this.#moveStopInTerminal();
    else this.#inTerminal();
  }

  leaveMarket(): void {
    const { account } = this.#world;
    for (const { id } of account.orders()) account.execute({ type: 'cancel', orderId: id });
    for (const { id } of account.positions())
      account.execute({ type: 'close', positionId: id, volume: null });
  }

  #level(symbol: string, side: Side, share: number, ticks = 0): Decimal {
    const { mark, instrument } = this.#world.account.market.listing(symbol);
    const move = Number(mark.bid) * share + ticks * Number(instrument.spec.tickSize);
    return (Number(mark.bid) + (side === 'buy' ? move : -move)).toFixed(instrument.spec.digits);
  }

  #someOrder(): Order {
    const { dice, account } = this.#world;
    const [symbol, side] = [dice.pick(SYMBOLS), dice.pick(['buy', 'sell'] as const)];
    const type = dice.pick(['market', 'market', 'market', 'market', 'limit', 'stop'] as const);
    const away = { market: 0, limit: -1, stop: 1 }[type] * dice.between(0.0003, 0.002);
    const { mark, instrument } = account.market.listing(symbol);
    const lots = dice.pick([1e5, 2e5, 2e5, 4e5, 8e5]) / (Number(mark.bid) * mark.unitValue.toNumber());
    const ticks = (this.#serial += 1) * (side === 'buy' ? 1 : -1);
    return {
      symbol,
      side,
      type,
      volume: big(lots.toFixed(1)).toFixed(),
      price: type === 'market' ? null : this.#level(symbol, side, away),
      sl: dice.chance(0.6) ? this.#level(symbol, side, away - dice.between(0.0005, 0.004)) : null,
      // Never reached, and never the same twice.
      tp: big(instrument.bid)
        .times(side === 'buy' ? 2 : 0.5)
        .plus(big(instrument.spec.tickSize).times(ticks))
        .toFixed(),
    };
  }

  /** Sends a request, and often again under the same id, as an app does that has had no answer. */
  #submit(what: string, detail: unknown, send: (id: string) => Promise<Verdict> | null): void {
    const { clock, dice, trace } = this.#world;
    const id = `request-${(this.#serial += 1)}`;
    const attempt = (): void => {
      if (this.#server.guard) trace(`trader: ${what} ${id}`, detail);
      send(id)?.then(({ result, reason, message }) => {
        trace(`answer to ${id}: ${result}, ${message}`);
        const name = reason ?? result;
        this.verdicts.set(name, (this.verdicts.get(name) ?? 0) + 1);
      }, this.#turnedDown);
    };
    attempt();
    if (dice.chance(0.3)) clock.after(dice.pick([0, 30, 2000, 12_000]), attempt);
  }

  readonly #turnedDown = (error: unknown): void => {
    this.#world.trace(`turned down: ${error}`);
    if (!(error instanceof RequestError))
      this.#auditor.violation(`A request failed with ${(error as Error).stack}`);
  };

  #order(): void {
    const order = this.#someOrder();
    const { orders, lockoutsShown } = this.#auditor;
    const isExitPossible = this.#world.account.record.isNetting && order.type === 'market';
    const wish = isExitPossible ? { symbol: order.symbol, volume: order.volume } : {};
    this.#submit('order', order, (id) => {
      const { guard } = this.#server;
      if (!guard) return null;
      orders.asked(order, lockoutsShown);
      return this.#granted(wish, () => guard.placeOrder(id, order)).then((verdict) => {
        orders.answered(order, verdict, this.#auditor.rules.recent());
        return verdict;
      });
    });
  }

  async #granted(wish: Wish, send: () => Promise<Verdict>): Promise<Verdict> {
    const { exits } = this.#auditor;
    const answered = exits.wished(wish);
    const verdict = await send().finally(answered);
    if (verdict.reason === 'brokerRejected') exits.refused(wish);
    return verdict;
  }

  #exit(): void {
    const { dice } = this.#world;
    const view = this.#server.guard?.view();
    const held = dice.pick([...(view?.positions ?? []), ...(view?.orders ?? [])]);
    if (!held) return;
    const volume = dice.chance(0.4) ? halfOf(held.volume) : null;
    const wish = { ticket: held.id, volume };
    this.#submit('exit', wish, (id) => {
      const { guard } = this.#server;
      if (!guard) return null;
      return this.#granted(wish, () =>
        'type' in held ? guard.cancelOrder(held.id, id) : guard.closePosition(held.id, volume, id),
      );
    });
  }

  #moveStop(): void {
    const { dice } = this.#world;
    const held = dice.pick(this.#server.guard?.view().positions ?? []);
    if (!held) return;
    const sl = dice.chance(0.8) ? this.#level(held.symbol, held.side, -dice.between(0.0003, 0.005)) : null;
    this.#submit('stop', { ticket: held.id, sl }, () => {
      const { guard } = this.#server;
      if (!guard) return null;
      const answered = this.#auditor.stops.wished(held.id, sl);
      return guard.moveStops(held.id, { sl }).finally(answered);
    });
  }

  #moveStopInTerminal(): void {
    const { dice, account, trace } = this.#world;
    const held = dice.pick(account.record.holdings);
    if (!held) return;
    const sl = dice.chance(0.6) ? this.#level(held.symbol, held.side, -dice.between(0.001, 0.04)) : null;
    const command = { type: 'modifyPosition', positionId: held.id, sl, tp: held.tp } as const;
    trace('in a terminal', command);
    account.execute(command);
  }

  #inTerminal(): void {
    const { dice, account, trace } = this.#world;
    const held = dice.pick(account.record.holdings);
    const { type: orderType, price = null, sl = null, ...order } = this.#someOrder();
    const command =
      held && dice.chance(0.45)
        ? {
            type: 'close' as const,
            positionId: held.id,
            volume: dice.chance(0.5) ? halfOf(held.volume) : null,
          }
        : { ...order, type: 'open' as const, clientId: null, orderType, price, sl, tp: null };
    trace('in a terminal', command);
    account.execute(command);
  }

  #editRules(): void {
    const { dice, trace } = this.#world;
    const { guard } = this.#server;
    if (!guard || this.#editingWith === guard) return;
    this.#editingWith = guard;
    const isLock = dice.chance(0.3);
    const patch: RulePatch = Object.fromEntries(
      Object.entries(someRules(dice)).filter(() => !isLock && dice.chance(0.2)),
    );
    trace(isLock ? 'trader: lock' : 'trader: edit', patch);
    const { rules } = this.#auditor;
    const withdraw = rules.asked(patch);
    this.#auditor.look();
    (isLock ? guard.lockRules() : guard.editRules({ ...patch, confirmClose: true }))
      .then(
        (saved) => rules.acknowledged({ ...saved }),
        (error) => {
          withdraw();
          this.#turnedDown(error);
        },
      )
      .finally(() => (this.#editingWith = null));
  }
}

function halfOf(volume: Decimal): Decimal | null {
  const half = floorToStep(big(volume).div(2), '0.01');
  return half.isZero() ? null : half.toFixed();
}
