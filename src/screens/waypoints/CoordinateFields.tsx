import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type * as z from 'zod/mini';

import { AppText } from '../../components/atoms/AppText';
import { Field } from '../../components/molecules/Field';
import { bearingDeg, distanceM, type LatLon } from '../../domain/geodesy';
import { useAppStore } from '../../hooks/useAppStore';
import { useUnits } from '../../hooks/useUnits';
import { formatPosition } from '../../presentation/position';
import { readCoordinateInputs, type WaypointFormSchema } from '../../presentation/waypointForm';
import { getGoodFix } from '../../store/positionSelectors';
import { makeStyles, radius, space } from '../../theme';

/** Nearer than this, a bearing is GPS noise. */
const AT_BOAT_M = 15;

interface Props {
  control: Control<z.input<WaypointFormSchema>, unknown, z.output<WaypointFormSchema>>;
  initial: Partial<LatLon>;
}

/** The distance from the boat shows up a wrong hemisphere or a missing digit. */
function RangeFromBoat({ position }: { position: LatLon }) {
  const { t } = useTranslation();
  const { formatDistance, formatTrueDirection } = useUnits();
  const fix = useAppStore('position', getGoodFix);
  if (!fix) return null;
  const rangeM = distanceM(fix, position);
  const distance = formatDistance(rangeM).text;
  const bearing = formatTrueDirection(bearingDeg(fix, position)).text;
  return (
    <AppText kind="caption">
      {rangeM < AT_BOAT_M
        ? t('waypoints.form.atBoat')
        : t('waypoints.form.fromBoat', { distance, bearing })}
    </AppText>
  );
}

function PositionPreview({ control, initial }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [latText, lonText] = useWatch({ control, name: ['lat', 'lon'] });
  const { lat, lon } = readCoordinateInputs({ lat: latText, lon: lonText }, initial);
  return (
    <View testID="position-preview" style={styles.preview}>
      {typeof lat === 'number' && typeof lon === 'number' ? (
        <>
          <AppText kind="digits" aria-live="polite">
            {formatPosition({ lat, lon })}
          </AppText>
          <RangeFromBoat position={{ lat, lon }} />
        </>
      ) : (
        <AppText kind="caption">{t('waypoints.form.pasteHint')}</AppText>
      )}
    </View>
  );
}

/** Latitude and longitude, above the position that they are read as. */
export function CoordinateFields({ control, initial }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.fields}>
        {(['lat', 'lon'] as const).map((axis) => (
          <View key={axis} style={styles.field}>
            <Field
              control={control}
              name={axis}
              label={t(`waypoints.form.${axis}`)}
              keyboardType="numbers-and-punctuation"
              autoCapitalize="characters"
              autoCorrect={false}
            />
          </View>
        ))}
      </View>
      <PositionPreview control={control} initial={initial} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, scale, fontScale }) => ({
  section: { gap: space.sm },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 170 * scale * fontScale },
  preview: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
}));
