import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../theme';
import { RoundButton } from '../atoms/RoundButton';
import { Sheet } from '../dialogs/Sheet';
import { LightControls } from './LightControls';

const ICONS = { day: 'white-balance-sunny', night: 'weather-night', red: 'eye-outline' } as const;

/** Opens the themes and the dimmer. It does not cycle: one stray tap in Red would be a white screen. */
export function ThemeSwitch() {
  const { t } = useTranslation();
  const { name } = useTheme();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <RoundButton icon={ICONS[name]} label={t('settings.light')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={t('settings.light')} onClose={() => setOpen(false)}>
          <LightControls />
        </Sheet>
      )}
    </>
  );
}
