import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '../../../components/atoms/AppIcon';
import { AppPressable } from '../../../components/atoms/AppPressable';
import { AppText } from '../../../components/atoms/AppText';
import { LoggingErrorBoundary } from '../../../components/LoggingErrorBoundary';
import { makeStyles, radius, space } from '../../../theme';
import { NightAheadSheet } from './NightAheadSheet';
import { useNightAhead } from './useNightAhead';

function NightAheadContent() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { summary, position, status, pointForecast } = useNightAhead();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      {summary !== '' && (
        <AppPressable
          testID="night-ahead"
          aria-label={t('weather.night.open', { summary })}
          onPress={() => setOpen(true)}
          style={styles.row}
        >
          <AppIcon name="weather-night" size={20} color="secondary" />
          <AppText kind="small" maxFontSizeMultiplier={1.5} style={styles.summary}>
            {summary}
          </AppText>
          <AppIcon name="chevron-right" size={20} color="secondary" />
        </AppPressable>
      )}
      {isOpen && position && (
        <NightAheadSheet
          position={position}
          status={status}
          pointForecast={pointForecast}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** One line of wind and tide, which opens the details. An error in it leaves the watch's controls working. */
export const NightAheadRow = memo(function NightAheadRow() {
  return (
    <LoggingErrorBoundary viewName="NightAheadRow" fallback={null}>
      <NightAheadContent />
    </LoggingErrorBoundary>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  summary: { flex: 1 },
}));
