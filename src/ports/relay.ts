import type { BoatMessage, BoatReport, Receipt, Refusal, Ticket } from '../domain/relay/wire';

/** `unreachable` is anything but the relay's own answer: a timeout, a proxy, a marina's login page. */
export type RelayFailure = Refusal | 'unreachable';

export type RelayAnswer<Value> = { ok: true; value: Value } | { ok: false; failure: RelayFailure };

export interface ReadOptions {
  /** Hold the answer for up to 10 s while the relay's message still has this `sentAt`. */
  after?: BoatMessage['sentAt'];
  watchToken?: string;
}

/** Every call settles in bounded time, and none rejects. */
export interface RelayPort {
  open(): Promise<RelayAnswer<Ticket>>;
  send(ticket: Ticket, message: BoatMessage): Promise<RelayAnswer<Receipt>>;
  read(code: string, options?: ReadOptions): Promise<RelayAnswer<BoatReport>>;
  end(ticket: Ticket): Promise<RelayAnswer<unknown>>;
}
