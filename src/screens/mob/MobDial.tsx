import type { MobEvent } from '../../domain/mob';

export function MobDial(_props: { event: MobEvent }) {
  return null;
}
