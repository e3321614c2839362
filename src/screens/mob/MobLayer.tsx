import { useTranslation } from 'react-i18next';

import { Button } from '../../components/atoms/Button';
import { AppText } from '../../components/atoms/AppText';
import { SheetFrame } from '../../components/dialogs/SheetFrame';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocationRemedy } from '../../hooks/useLocationRemedy';
import { followedMob } from '../../store/mobStore';
import { MobScreen } from './MobScreen';

function LocationRefusalSheet() {
  const { t } = useTranslation();
  const { mob } = useApp().services;
  const remedy = useLocationRemedy();
  if (!remedy) return null;
  return (
    <SheetFrame
      title={t('mob.refusal.title')}
      onClose={mob.hide}
      actions={<Button grow kind="primary" {...remedy.action} />}
    >
      <AppText kind="strong">{t('mob.refusal.advice')}</AppText>
      <AppText color="secondary">{remedy.body}</AppText>
    </SheetFrame>
  );
}

/** Whatever a press of MOB has put on screen. */
export function MobLayer() {
  const showing = useAppStore('mob', (mob) => mob.showing);
  const event = useAppStore('mob', followedMob);
  if (showing === 'refusal') return <LocationRefusalSheet />;
  return showing === 'screen' && event ? <MobScreen event={event} /> : null;
}
