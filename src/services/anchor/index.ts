import { v4 as uuid } from 'uuid';

import type { GroundTackle } from '../../domain/anchor/radius';
import {
  afterAcknowledge,
  afterFix,
  afterNewCircle,
  afterTick,
  beginVigil,
} from '../../domain/anchor/rule';
import { extendTrail } from '../../domain/anchor/trail';
import { anchorWatchSchema, isWatching, radiusSchema, type Role } from '../../domain/anchor/watch';
import { wrap180 } from '../../domain/angles';
import { GOOD_ACCURACY_M, type FeedFix } from '../../domain/fix/fix';
import { distanceM, type LatLon } from '../../domain/geodesy';
import type { Alarm } from '../alarm';
import type { Core } from '../core';
import { createKeeper } from './keeper';

/** The boat's own anchor watch. */
export function createAnchorWatch(core: Core, alarm: Alarm) {
  const { adapters, stores, feed, ticker, duties, follow, onStop } = core;
  const { clock } = adapters;
  const { getState, setState } = stores.anchor;
  const keeper = createKeeper(core, alarm);
  const watching = () => isWatching(getState().watch);

  /** Sets the anchor point, or moves it. A running watch carries on around the new point. */
  function placeAnchor({ lat, lon }: LatLon): void {
    const { watch, radiusM } = getState();
    const before = watch ?? { id: uuid(), radiusM, armedAt: null, state: 'idle', cause: null };
    setState({
      watch: anchorWatchSchema.parse({ ...before, lat, lon: wrap180(lon), maxDistM: 0 }),
    });
    keeper.advance(afterNewCircle);
  }

  /** Forgets the anchor point. Only disarming ends a watch, so this does nothing during one. */
  function weighAnchor(): void {
    if (!watching()) setState({ watch: null, trail: [] });
  }

  function judge(fix: FeedFix): void {
    const confirmS = stores.settings.getState().anchorConfirmS;
    keeper.advance((vigil, { lat, lon, radiusM }) => {
      const next = afterFix(vigil, { lat, lon, radiusM, confirmS }, fix);
      if (next !== vigil) {
        setState({ judged: fix });
        alarm.reportInput();
      }
      return next;
    });
  }

  /** Takes only good fixes that passed the jump filter: one spike would stay there all night. */
  function plot(fix: FeedFix): void {
    const { watch, trail: before } = getState();
    if (!watch || (fix.accM ?? 0) > GOOD_ACCURACY_M) return;
    const distM = Math.round(distanceM(watch, fix));
    if (watching() && distM > watch.maxDistM) setState({ watch: { ...watch, maxDistM: distM } });
    const trail = watching() || distM <= watch.radiusM ? extendTrail(before, fix) : before;
    if (trail !== before) setState({ trail });
  }

  return {
    placeAnchor,
    weighAnchor,

    /** Puts the anchor where the boat is, and tells whether there was a live fix to do it with. */
    dropAnchor(): boolean {
      const { fix, live } = stores.position.getState();
      if (!fix || !live) return false;
      weighAnchor();
      placeAnchor(fix);
      return true;
    },

    /** Takes whole metres within the range, and throws otherwise. */
    setRadius(radiusM: number, tackle: GroundTackle | null = getState().tackle): void {
      const { watch } = getState();
      setState({
        radiusM: radiusSchema.parse(radiusM),
        tackle,
        watch: watch && { ...watch, radiusM },
      });
      keeper.advance(afterNewCircle);
    },

    arm(): void {
      const { watch } = getState();
      if (!watch || watching()) return;
      const armedAt = new Date(clock.nowMs()).toISOString();
      keeper.keep(beginVigil(clock.monoMs()), { ...watch, armedAt, maxDistM: 0 });
    },

    disarm(): void {
      const { watch } = getState();
      if (watch && watching()) keeper.keep(null, { ...watch, armedAt: null });
      setState({ judged: null });
    },

    /** Does nothing while the phone is armed, paired or watching. */
    setRole(role: Role): void {
      const linked = stores.pairing.getState().pairCode ?? stores.watcher.getState().link;
      if (!watching() && !linked) setState({ role });
    },

    start(): void {
      const atPresent = (step: typeof afterTick) => () =>
        keeper.advance((vigil) => step(vigil, clock.monoMs()));
      onStop(feed.onUnfilteredFix(judge));
      onStop(feed.onFix(plot));
      onStop(ticker.onTick(atPresent(afterTick)));
      onStop(alarm.onAcknowledge('boat', atPresent(afterAcknowledge)));
      keeper.resume();
      follow(stores.anchor, watching, (on) => {
        duties.set('anchor', on);
        alarm.setOnWatch('boat', on);
      });
    },
  };
}
