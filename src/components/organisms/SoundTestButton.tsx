import { useTranslation } from 'react-i18next';

import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { Button } from '../atoms/Button';

/** Where it shares a row, it leaves out its icon to keep its label on one line. */
export function SoundTestButton({ grow }: { grow?: boolean }) {
  const { t } = useTranslation();
  const { soundTest } = useApp().services;
  const isTesting = useAppStore('alarm', ({ activeAlerts }) =>
    activeAlerts.some(({ kind }) => kind === 'sound-test'),
  );
  const icon = isTesting ? 'stop' : 'volume-high';
  return (
    <Button
      grow={grow}
      icon={grow ? undefined : icon}
      label={t(isTesting ? 'alarm.test.stop' : 'alarm.test.start')}
      onPress={isTesting ? soundTest.stopTest : soundTest.startTest}
    />
  );
}
