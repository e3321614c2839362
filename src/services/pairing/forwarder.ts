import {
  RELAY_PERIOD_MS,
  RELAY_RETRY_MS,
  type PublishResponse,
  type PairingCredentials,
} from '../../domain/relay/wire';
import type { RelayResponse } from '../../ports/relay';
import { MAX_UNSAVED_SEQ_COUNT } from '../../store/pairingStore';
import type { FeatureContext } from '../featureContext';
import { describeBoat } from './describeBoat';

/** Ticks come about a second apart; without this a period would often last eleven. */
const TICK_SLACK_MS = 500;
/** The stored `seq` lags the last one sent. */
const SEQ_SKIPPED_ON_START = 2 * MAX_UNSAVED_SEQ_COUNT;

/** Sends the boat's state. No message waits for another, and nothing waits for the relay. */
export function createForwarder(
  context: FeatureContext,
  onResponse: (response: RelayResponse<PublishResponse>) => void,
) {
  const { clock, relay } = context.adapters;
  const { getState, setState } = context.stores.pairing;
  let sentElapsedMs = -Infinity;
  let sentWallMs = 0;
  let respondedSeq = 0;
  /** The first message with the present state, until the relay has that one or a later one. */
  let urgentSeq: number | null = null;

  function publishMessage(
    credentials: PairingCredentials,
  ): Promise<RelayResponse<PublishResponse>> {
    const seq = getState().seq + 1;
    const nowMs = clock.nowMs();
    // The relay identifies a message by its `sentAt`, so two messages in a row must not share one.
    const isDuplicateTime = nowMs <= sentWallMs && sentWallMs - nowMs < 1000;
    sentWallMs = isDuplicateTime ? sentWallMs + 1 : Math.ceil(nowMs);
    sentElapsedMs = context.elapsedClock.getElapsedMs();
    setState({ seq });
    const sentAt = new Date(sentWallMs).toISOString();
    return relay.send(credentials, { ...describeBoat(context), sentAt, seq });
  }

  async function sendAndHandleResponse(): Promise<void> {
    const { pairCode: code, secret } = getState();
    if (!code || !secret) return;
    const pendingResponse = publishMessage({ code, secret });
    const { seq } = getState();
    const response = await pendingResponse;
    if (context.isStopped() || getState().pairCode !== code || seq < respondedSeq) return;
    respondedSeq = seq;
    onResponse(response);
    if (!response.ok) return;

    const storedSeq = response.value.seq ?? seq;
    if (storedSeq > getState().seq) {
      setState({ seq: storedSeq });
      sendUrgently();
    } else if (urgentSeq !== null && seq >= urgentSeq) {
      urgentSeq = null;
    }
  }

  const sendMessage = (): void =>
    void sendAndHandleResponse().catch(context.logger.createErrorHandler('relay', 'send message'));

  /** Sends at once, and again every few seconds until the relay has it. */
  function sendUrgently(): void {
    const { pairCode, seq } = getState();
    urgentSeq = pairCode ? seq + 1 : null;
    sendMessage();
  }

  return {
    publishMessage,
    sendMessage,
    sendUrgently,

    /** For a change that may come many times a second, such as a radius being dragged. */
    sendOnNextTick: (): void => void (sentElapsedMs = -Infinity),

    handleTick(): void {
      const periodMs = urgentSeq === null ? RELAY_PERIOD_MS : RELAY_RETRY_MS;
      if (context.elapsedClock.getElapsedMs() - sentElapsedMs >= periodMs - TICK_SLACK_MS)
        sendMessage();
    },

    skipUnsavedSeq(): void {
      const { pairCode, seq } = getState();
      if (pairCode) setState({ seq: seq + SEQ_SKIPPED_ON_START });
    },
  };
}
