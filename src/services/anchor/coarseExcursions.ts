import { REQUIRED_CONSECUTIVE_FIXES } from '../../domain/anchor/rule';
import { getZone } from '../../domain/anchor/zone';
import type { FeedFix } from '../../domain/fix/fix';
import { distanceM } from '../../domain/geodesy';
import type { Dispose } from '../../ports/dispose';
import { getSwingArea } from '../../store/anchorStore';
import type { FeatureContext } from '../featureContext';

/**
 * Reports a drag that only coarse fixes show. Of each three in a row outside the circle, `listener`
 * gets the nearest to the anchor, so that one or two wild fixes never reach it.
 */
export function subscribeToCoarseExcursions(
  { stores, feed }: FeatureContext,
  listener: (fix: FeedFix) => void,
): Dispose {
  let outsideFixes: FeedFix[] = [];

  return feed.onUnfilteredFix((fix) => {
    const area = fix.quality === 'coarse' ? getSwingArea(stores.anchor.getState()) : null;
    const zone = area && getZone(area, fix);
    if (area && !zone) return;
    if (!area || zone !== 'outside') {
      outsideFixes = [];
      return;
    }
    outsideFixes = [...outsideFixes, fix].slice(-REQUIRED_CONSECUTIVE_FIXES);
    if (outsideFixes.length < REQUIRED_CONSECUTIVE_FIXES) return;
    listener(
      outsideFixes.reduce((nearest, other) =>
        distanceM(area, other) < distanceM(area, nearest) ? other : nearest,
      ),
    );
  });
}
