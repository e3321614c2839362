import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InstrumentCard } from '../components/molecules/InstrumentCard';
import { Reading } from '../components/molecules/Reading';
import { useAppStore } from '../hooks/useAppStore';
import { formatLatitude, formatLongitude } from '../presentation/position';
import { makeStyles, space, useFrame } from '../theme';
import { useFixStatus } from './useFixStatus';

const TEXT = { lat: formatLatitude, lon: formatLongitude };

function Coordinate({ axis }: { axis: 'lat' | 'lon' }) {
  const { t } = useTranslation();
  const digits = useAppStore('position', ({ fix }) => TEXT[axis](fix?.[axis]));
  const { color } = useFixStatus();
  return (
    <Reading
      inline
      label={t(`instruments.position.${axis}`)}
      digits={digits}
      chars={14}
      minHeight={22}
      color={color}
      testID={axis}
    />
  );
}

export function PositionWidget({ linkLabel }: { linkLabel: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useFrame();
  return (
    <InstrumentCard
      title={t('instruments.position.title')}
      icon="map-marker-outline"
      linkLabel={linkLabel}
      testID="tile-position"
      {...useFixStatus().card}
    >
      <View style={[styles.pair, width > height && styles.abreast]}>
        <Coordinate axis="lat" />
        <Coordinate axis="lon" />
      </View>
    </InstrumentCard>
  );
}

const useStyles = makeStyles(() => ({
  pair: { flexGrow: 1 },
  abreast: { flexDirection: 'row', gap: space.xxl },
}));
