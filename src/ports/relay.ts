import type {
  BoatMessage,
  BoatReport,
  PublishResponse,
  RelayErrorCode,
  PairingCredentials,
} from '../domain/relay/wire';

/** `unreachable` is anything but the relay's own answer: a timeout, a proxy, a marina's login page. */
export type RelayFailure = RelayErrorCode | 'unreachable';

export type RelayResponse<Value> =
  { ok: true; value: Value } | { ok: false; failure: RelayFailure };

export interface ReadOptions {
  /** Hold the answer for up to 10 s while the relay's message still has this `sentAt`. */
  after?: BoatMessage['sentAt'];
  watchToken?: string;
}

/** Every call settles in bounded time, and none rejects. */
export interface RelayPort {
  open(): Promise<RelayResponse<PairingCredentials>>;
  send(ticket: PairingCredentials, message: BoatMessage): Promise<RelayResponse<PublishResponse>>;
  read(code: string, options?: ReadOptions): Promise<RelayResponse<BoatReport>>;
  end(ticket: PairingCredentials): Promise<RelayResponse<unknown>>;
}
