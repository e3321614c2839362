import type { AlarmCause } from '../../domain/anchor/alarmPatterns';
import type { IconName } from '../atoms/AppIcon';

export const CAUSE_ICONS: Record<AlarmCause, IconName> = {
  dragging: 'anchor',
  'no-fix': 'crosshairs-off',
  'link-lost': 'link-variant-off',
};
