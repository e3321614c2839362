import type { Sound } from '../../src/domain/anchor/alarmPatterns';

/** The bundler's handle on each sound. `npm run sounds` writes the files. */
export const SOUND_ASSETS: Record<Sound, number> = {
  dragging: require('./dragging.wav'),
  'no-fix': require('./no_fix.wav'),
  'link-lost': require('./link_lost.wav'),
  warning: require('./warning.wav'),
  mob: require('./mob.wav'),
  arrival: require('./arrival.wav'),
};
