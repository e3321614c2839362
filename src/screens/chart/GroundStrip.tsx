import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { useAppStore } from '../../hooks/useAppStore';
import { usePane } from '../../hooks/usePane';
import { useUnits } from '../../hooks/useUnits';
import { makeStyles, radius, space } from '../../theme';
import { useFixStatus } from '../../widgets/useFixStatus';
import { ChartFigure } from './ChartFigure';

function GroundFigures() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatSpeed, formatTrueDirection } = useUnits();
  const { fix, live } = useAppStore('position', (position) => position);
  const { note } = useFixStatus().card;
  return (
    <View style={styles.strip}>
      <View style={styles.figures}>
        <ChartFigure
          label={t('instruments.sog.title')}
          value={formatSpeed(fix?.sogKn)}
          live={live}
          testID="chart-sog"
        />
        <View style={styles.rule} />
        <ChartFigure
          label={t('instruments.cog.title')}
          value={formatTrueDirection(fix?.cogDeg)}
          live={live}
          testID="chart-cog"
        />
      </View>
      {note && (
        <AppText kind="small" color="warning" center maxFontSizeMultiplier={1.2}>
          {note}
        </AppText>
      )}
    </View>
  );
}

/** Speed and course over the ground, unless the instruments are beside the chart. */
export const GroundStrip = memo(function GroundStrip() {
  return usePane() ? null : <GroundFigures />;
});

const useStyles = makeStyles(({ colors }) => ({
  strip: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  figures: { flexDirection: 'row', gap: space.sm },
  rule: { width: 1, backgroundColor: colors.border },
}));
