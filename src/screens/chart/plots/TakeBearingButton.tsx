import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '../../../components/atoms/Button';
import type { ChartPick } from '../../../domain/seamarks/pick';
import { useApp } from '../../../hooks/useApp';
import { getPickName } from '../../../presentation/navigation';

interface Props {
  pick: ChartPick;
  style: StyleProp<ViewStyle>;
}

/** Opens Bearing mode for a mark or a waypoint. A held position has nothing to aim at. */
export function TakeBearingButton({ pick, style }: Props) {
  const { t } = useTranslation();
  const { bearings, chart } = useApp().services;
  const name = getPickName(pick);
  if (name === undefined) return null;

  const openBearingMode = (): void => {
    bearings.setTarget({ ...pick.position, name });
    chart.pick(null);
    router.navigate('/compass');
  };
  return <Button label={t('compass.sight.take')} style={style} onPress={openBearingMode} />;
}
