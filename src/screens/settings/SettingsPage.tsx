import type { Href } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../components/atoms/Button';
import { goBack } from '../../components/organisms/ScreenHeader';
import { Screen } from '../../components/organisms/Screen';
import { t } from '../../i18n';
import { useTheme } from '../../theme';

/** A scrolling page that can be left with the thumb, where there is room for that. */
export function SettingsPage(page: { title: string; back: Href; children: ReactNode }) {
  const done = !useTheme().sideways && (
    <Button grow label={t('common.done')} onPress={() => goBack(page.back)} />
  );
  return <Screen {...page} inSettings layout="scroll" dock={done} />;
}
