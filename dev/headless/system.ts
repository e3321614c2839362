import type { Adapters } from '../../src/ports';
import type { Conditions, FakeDevice } from './fakeDevice';

type SystemAdapters = Pick<
  Adapters,
  | 'clock'
  | 'device'
  | 'display'
  | 'haptics'
  | 'keepAlive'
  | 'locale'
  | 'motion'
  | 'permissions'
  | 'position'
>;

/** The stand-ins that only read a fake device's conditions or note its outputs. */
export function createSystemAdapters({
  appClock,
  conditions,
  outputs,
  gps,
  sensors,
}: FakeDevice): SystemAdapters {
  const watch =
    <Key extends keyof Conditions>(key: Key) =>
    (onChange: (value: Conditions[Key]) => void) => {
      onChange(conditions.getState()[key]);
      return conditions.subscribe((now, before) => now[key] !== before[key] && onChange(now[key]));
    };

  return {
    clock: appClock,
    device: {
      watchForeground: watch('foreground'),
      watchNetwork(onChange) {
        const reportNetwork = ({ connected, metered }: Conditions) =>
          onChange({ connected, metered: connected && metered });
        reportNetwork(conditions.getState());
        return conditions.subscribe((now, before) => {
          if (now.connected !== before.connected || now.metered !== before.metered)
            reportNetwork(now);
        });
      },
      watchBattery: watch('battery'),
    },
    display: {
      keepAwake(tag) {
        outputs.setState(({ awakeTags }) => ({ awakeTags: [...awakeTags, tag] }));
        return () =>
          outputs.setState(({ awakeTags }) => ({
            awakeTags: awakeTags.filter((each) => each !== tag),
          }));
      },
      setBrightness: (brightness) => outputs.setState({ brightness }),
      setSystemBars: (systemBars) => outputs.setState({ systemBars }),
    },
    haptics: {
      tap() {},
      alert: () => outputs.setState(({ hapticAlerts }) => ({ hapticAlerts: hapticAlerts + 1 })),
    },
    keepAlive: { setRunning: async (keptAlive) => outputs.setState({ keptAlive }) },
    locale: { watchLanguages: watch('languageCodes') },
    motion: {
      watch(motionIntervalMs, onSample) {
        const stop = sensors.on(onSample);
        outputs.setState({ motionIntervalMs });
        return () => {
          stop();
          outputs.setState({ motionIntervalMs: null });
        };
      },
    },
    permissions: {
      check: async (kind) => conditions.getState().grants[kind],
      async request(kind) {
        const { grants } = conditions.getState();
        if (grants[kind] === 'unasked')
          conditions.setState({ grants: { ...grants, [kind]: 'granted' } });
      },
      openSettings: async (settingsOpened) => outputs.setState({ settingsOpened }),
    },
    position: {
      watch: (onFixes) =>
        gps.on((fixes) => {
          if (!appClock.isAsleep()) onFixes(fixes);
        }),
      setBackground: async (backgroundGps) => outputs.setState({ backgroundGps }),
    },
  };
}
