import {
  RELAY_PERIOD_MS,
  RELAY_RETRY_MS,
  type BoatMessage,
  type Receipt,
  type Ticket,
} from '../../domain/relay/wire';
import type { RelayAnswer } from '../../ports/relay';
import type { Core } from '../core';

/** Ticks come about a second apart; without this a period would often last eleven. */
const TICK_SLACK_MS = 500;
/** A kill may come between sending a message and storing its `seq`. */
const SEQ_SKIPPED_ON_START = 100;

function describeBoat({ stores, adapters: { clock } }: Core): Omit<BoatMessage, 'sentAt' | 'seq'> {
  const { watch, judged, radiusM } = stores.anchor.getState();
  const { lastAlarm } = stores.pairing.getState();
  const { battery } = stores.device.getState();
  // An alarm shows the fix that raised it. Until then, spikes stay off the watcher's chart.
  const fix = (watch?.cause && judged) || stores.position.getState().fix;
  return {
    pos: fix && { lat: fix.lat, lon: fix.lon, accM: fix.accM },
    radius: watch?.radiusM ?? radiusM,
    state: watch?.state ?? 'idle',
    ...(watch && { anchor: { lat: watch.lat, lon: watch.lon } }),
    ...(watch?.cause && { cause: watch.cause }),
    ...(fix && { fixAgeS: Math.max(0, Math.round((clock.monoMs() - fix.monoMs) / 1000)) }),
    ...(battery && { batteryPct: Math.floor(battery.pct), charging: battery.charging }),
    ...(lastAlarm && { lastAlarm }),
  };
}

/** Sends the boat's state. No message waits for another, and nothing waits for the relay. */
export function createForwarder(core: Core, onAnswer: (answer: RelayAnswer<Receipt>) => void) {
  const { clock, relay } = core.adapters;
  const { getState, setState } = core.stores.pairing;
  let sentMonoMs = -Infinity;
  let sentWallMs = 0;
  let answeredSeq = 0;
  /** The first message with the present state, until the relay has that one or a later one. */
  let urgentSeq: number | null = null;

  function post(ticket: Ticket): Promise<RelayAnswer<Receipt>> {
    const seq = getState().seq + 1;
    const nowMs = clock.nowMs();
    // The relay knows news by its `sentAt`, so two messages in a row must not share one.
    const crowded = nowMs <= sentWallMs && sentWallMs - nowMs < 1000;
    sentWallMs = crowded ? sentWallMs + 1 : Math.ceil(nowMs);
    sentMonoMs = clock.monoMs();
    setState({ seq });
    const sentAt = new Date(sentWallMs).toISOString();
    return relay.send(ticket, { ...describeBoat(core), sentAt, seq });
  }

  async function exchange(): Promise<void> {
    const { pairCode: code, secret } = getState();
    if (!code || !secret) return;
    const posted = post({ code, secret });
    const { seq } = getState();
    const answer = await posted;
    if (core.isStopped() || getState().pairCode !== code || seq < answeredSeq) return;
    answeredSeq = seq;
    onAnswer(answer);
    if (!answer.ok) return;

    const storedSeq = answer.value.seq ?? seq;
    if (storedSeq > getState().seq) {
      setState({ seq: storedSeq });
      sendUrgently();
    } else if (urgentSeq !== null && seq >= urgentSeq) {
      urgentSeq = null;
    }
  }

  const send = (): void => void exchange().catch(console.error);

  /** Sends at once, and again every few seconds until the relay has it. */
  function sendUrgently(): void {
    const { pairCode, seq } = getState();
    urgentSeq = pairCode ? seq + 1 : null;
    send();
  }

  return {
    post,
    send,
    sendUrgently,

    /** For a change that may come many times a second, such as a radius being dragged. */
    sendOnNextTick: (): void => void (sentMonoMs = -Infinity),

    /** Call it on every tick. */
    tend(): void {
      const periodMs = urgentSeq === null ? RELAY_PERIOD_MS : RELAY_RETRY_MS;
      if (clock.monoMs() - sentMonoMs >= periodMs - TICK_SLACK_MS) send();
    },

    resume(): void {
      const { pairCode, seq } = getState();
      if (pairCode) setState({ seq: seq + SEQ_SKIPPED_ON_START });
    },
  };
}
