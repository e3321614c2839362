import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InstrumentCard } from '../components/molecules/InstrumentCard';
import { useMeasured } from '../hooks/useMeasured';
import { formatLatitude, formatLongitude } from '../presentation/position';
import { DIGIT_ADVANCE, makeStyles, space, useFrame, useTheme } from '../theme';
import type { InstrumentProps } from './instrumentProps';
import { LiveReading } from './LiveReading';
import { useFixStatus } from './useFixStatus';

const FORMATTERS = { lat: formatLatitude, lon: formatLongitude };

const COORDINATE_CHARS = 12;
const MIN_DIGIT_HEIGHT_PX = 22;
const LABEL_WIDTH_PX = 32;
/** The width in which both coordinates fit side by side. */
const MIN_ROW_WIDTH_PX =
  2 * (LABEL_WIDTH_PX + COORDINATE_CHARS * DIGIT_ADVANCE * MIN_DIGIT_HEIGHT_PX) + space.xxl;

function Coordinate({ axis, testID }: { axis: 'lat' | 'lon'; testID: string }) {
  const { t } = useTranslation();
  const { color } = useFixStatus();
  return (
    <LiveReading
      store="position"
      inline
      label={t(`instruments.position.${axis}`)}
      selectDigits={({ fix }) => FORMATTERS[axis](fix?.[axis])}
      chars={COORDINATE_CHARS}
      minHeight={MIN_DIGIT_HEIGHT_PX}
      color={color}
      testID={testID}
    />
  );
}

export function PositionWidget({
  linkLabel,
  testIDPrefix = '',
}: InstrumentProps & { linkLabel: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scale } = useTheme();
  const frame = useFrame();
  const [size, onLayout] = useMeasured();
  const isRow = frame.width > frame.height && (size ?? frame).width >= MIN_ROW_WIDTH_PX * scale;
  return (
    <InstrumentCard
      title={t('instruments.position.title')}
      icon="map-marker-outline"
      linkLabel={linkLabel}
      testID={`tile-${testIDPrefix}position`}
      {...useFixStatus().card}
    >
      <View onLayout={onLayout} style={[styles.pair, isRow && styles.row]}>
        <Coordinate axis="lat" testID={`${testIDPrefix}lat`} />
        <Coordinate axis="lon" testID={`${testIDPrefix}lon`} />
      </View>
    </InstrumentCard>
  );
}

const useStyles = makeStyles(() => ({
  pair: { flexGrow: 1 },
  row: { flexDirection: 'row', gap: space.xxl },
}));
