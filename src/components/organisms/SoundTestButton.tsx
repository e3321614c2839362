import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { Button } from '../atoms/Button';

export function SoundTestButton({ grow }: { grow?: boolean }) {
  const { alarm } = useApp().services;
  const testing = useAppStore('alarm', (state) => state.testing);
  return (
    <Button
      grow={grow}
      icon={testing ? 'stop' : 'volume-high'}
      label={t(testing ? 'alarm.test.stop' : 'alarm.test.start')}
      onPress={() => alarm.setTesting(!testing)}
    />
  );
}
