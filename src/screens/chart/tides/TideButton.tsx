import { useTranslation } from 'react-i18next';

import { RoundButton } from '../../../components/atoms/RoundButton';
import { useApp } from '../../../hooks/useApp';

export function TideButton() {
  const { t } = useTranslation();
  const { tides } = useApp().services;
  return (
    <RoundButton
      raised
      icon="waves-arrow-up"
      label={t('tides.title')}
      onPress={tides.selectNearestStation}
    />
  );
}
