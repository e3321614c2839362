import { CHANNELS_KOTLIN } from '../../plugins/withAlarmChannels';
import { ALARM_PATTERNS_MS, soundFileName } from '../../src/domain/anchor/alarmPatterns';

test.each(['dragging', 'no-fix', 'link-lost'])(
  'the %s channel has the siren’s sound and vibration pattern',
  (siren) => {
    const sound = soundFileName(siren);
    const pattern = [0, ...ALARM_PATTERNS_MS[siren]].join(', ');
    expect(CHANNELS_KOTLIN).toContain(
      `createAlarmChannel("siren_${sound}", R.string.siren_${sound}, "${sound}", longArrayOf(${pattern}))`,
    );
  },
);
