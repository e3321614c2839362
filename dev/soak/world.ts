import type { Chance } from './chance';

/** For each trouble, in seconds: the usual time between two, and how long one lasts. */
const TROUBLES = {
  drag: { everyS: 600, lastsS: [60, 240] },
  gpsLoss: { everyS: 900, lastsS: [5, 150] },
  lateBatches: { everyS: 500, lastsS: [20, 120] },
  boatRestart: { everyS: 700, lastsS: [1, 6] },
  watcherRestart: { everyS: 700, lastsS: [1, 6] },
  relayRestart: { everyS: 500, lastsS: [1, 29] },
  badLink: { everyS: 1200, lastsS: [20, 120] },
  noLink: { everyS: 1200, lastsS: [10, 150] },
} as const;

/** Each trouble stays away this long after it has passed. Different ones overlap freely. */
const RESPITE_S = 90;

type Trouble = keyof typeof TROUBLES;

/** What is really happening in one second. The apps never see it. */
export interface Truth {
  second: number;
  radiusM: number;
  distM: number;
  bearingDeg: number;
  troubles: ReadonlySet<Trouble>;
  boatDead: boolean;
}

/** A night, second by second: a boat that swings, drags and is motored back, and its bad luck. */
export function* unfoldNight(chance: Chance, lengthS: number): Generator<Truth> {
  const radiusM = chance.whole(20, 120);
  const scopeM = radiusM - 8;
  const diesAtS = chance.oneIn(3) ? lengthS - chance.whole(80, 200) : Infinity;
  const troubles = new Set<Trouble>();
  const spells = (Object.keys(TROUBLES) as Trouble[]).map((trouble) => ({
    trouble,
    untilS: 20 - RESPITE_S,
  }));
  let distM = scopeM / 2;
  let bearingDeg = chance.between(0, 360);
  let dragMps = 0;

  for (let second = 0; second < lengthS; second += 1) {
    for (const spell of spells) {
      const { everyS, lastsS } = TROUBLES[spell.trouble];
      if (second >= spell.untilS) troubles.delete(spell.trouble);
      if (second < spell.untilS + RESPITE_S || !chance.oneIn(everyS)) continue;
      spell.untilS = second + chance.whole(lastsS[0], lastsS[1]);
      troubles.add(spell.trouble);
      if (spell.trouble === 'drag') dragMps = chance.between(0.15, 1.5);
    }

    bearingDeg += chance.between(-0.5, 0.5);
    if (troubles.has('drag')) distM += dragMps;
    else if (distM > scopeM) distM -= 2.5;
    else distM = Math.min(scopeM, Math.abs(distM + chance.between(-0.4, 0.4)));
    yield { second, radiusM, distM, bearingDeg, troubles, boatDead: second >= diesAtS };
  }
}
