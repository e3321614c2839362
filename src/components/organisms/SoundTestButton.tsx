import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { Button } from '../atoms/Button';

/** Where it shares a row, it leaves out its icon to keep its label on one line. */
export function SoundTestButton({ grow }: { grow?: boolean }) {
  const { alarm } = useApp().services;
  const testing = useAppStore('alarm', (state) => state.testing);
  const icon = testing ? 'stop' : 'volume-high';
  return (
    <Button
      grow={grow}
      icon={grow ? undefined : icon}
      label={t(testing ? 'alarm.test.stop' : 'alarm.test.start')}
      onPress={() => alarm.setTesting(!testing)}
    />
  );
}
