import { useTranslation } from 'react-i18next';

import { RoundButton } from '../atoms/RoundButton';

/** Plus and minus for a small chart. `onZoom` gets 1 to zoom in and -1 to zoom out. */
export function ZoomButtons({ onZoom }: { onZoom: (levelCount: number) => void }) {
  const { t } = useTranslation();
  return (
    <>
      <RoundButton
        raised
        repeatable
        icon="plus"
        label={t('chart.controls.zoomIn')}
        onPress={() => onZoom(1)}
      />
      <RoundButton
        raised
        repeatable
        icon="minus"
        label={t('chart.controls.zoomOut')}
        onPress={() => onZoom(-1)}
      />
    </>
  );
}
