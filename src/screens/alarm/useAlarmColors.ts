import { useTheme } from '../../theme';

/** A red screen would spoil night vision, so the Red theme's alarm is red on black. */
export function useAlarmColors() {
  return useTheme().name === 'red'
    ? ({ background: 'background', foreground: 'danger' } as const)
    : ({ background: 'danger', foreground: 'onDanger' } as const);
}
