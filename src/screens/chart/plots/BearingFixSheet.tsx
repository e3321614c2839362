import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { Sheet } from '../../../components/dialogs/Sheet';
import { Callout } from '../../../components/molecules/Callout';
import { Group } from '../../../components/molecules/Group';
import { GroupRow } from '../../../components/molecules/GroupRow';
import type { LinkedBearing } from '../../../domain/bearing';
import type { BearingFix } from '../../../domain/bearingFix';
import type { BearingPlot } from '../../../domain/bearingPlot';
import { useApp } from '../../../hooks/useApp';
import { useUnits } from '../../../hooks/useUnits';
import { formatPlotWarning } from '../../../presentation/bearingPlot';
import { formatBearingDirection } from '../../../presentation/bearings';
import { formatPosition } from '../../../presentation/position';
import { formatClock, formatClockMinutes } from '../../../presentation/time';

function FixFigures({ plot, fix }: { plot: BearingPlot; fix: BearingFix }) {
  const { t } = useTranslation();
  const { formatDistance } = useUnits();
  const noTriangleCause = plot.bearings.length < 3 ? 'needsThirdLine' : 'noTriangle';
  return (
    <Group>
      <GroupRow
        title={formatPosition(fix.position)}
        hint={t('plots.fix.position', { time: formatClockMinutes(plot.timeMs) })}
      />
      <GroupRow
        title={t('plots.fix.triangle')}
        hint={t(`plots.fix.${fix.triangle ? 'longestSide' : noTriangleCause}`)}
        value={formatDistance(fix.triangle?.longestSideM).text}
      />
      <GroupRow
        title={t('plots.fix.gpsDistance')}
        hint={t(plot.gpsDistanceM === null ? 'plots.fix.noGps' : 'plots.fix.atLastBearing')}
        value={formatDistance(plot.gpsDistanceM).text}
      />
    </Group>
  );
}

function LineRow({ bearing }: { bearing: LinkedBearing }) {
  const { t } = useTranslation();
  const time = formatClock(Date.parse(bearing.takenAt));
  return (
    <GroupRow
      icon={bearing.isDisturbed ? 'magnet-on' : undefined}
      title={bearing.object.name}
      hint={bearing.isDisturbed ? t('plots.fix.unreliable', { label: time }) : time}
      value={formatBearingDirection(bearing)}
    />
  );
}

export function BearingFixSheet({ plot, onClose }: { plot: BearingPlot; onClose: () => void }) {
  const { t } = useTranslation();
  const { bearings } = useApp().services;

  function showFix(): void {
    bearings.fitChartToFix();
    onClose();
  }

  const actions = (
    <>
      <Button grow label={t('plots.fix.clear')} onPress={bearings.clearPlot} />
      {plot.fix && <Button grow kind="primary" label={t('plots.fix.center')} onPress={showFix} />}
    </>
  );
  return (
    <Sheet title={t('plots.fix.title')} actions={actions} onClose={onClose}>
      {plot.warnings.map((warning) => (
        <Callout key={warning} {...formatPlotWarning(warning, plot)} />
      ))}
      {plot.bearings.length === 1 && (
        <Callout tone="primary" icon="crosshairs" title={t('plots.fix.needsSecondLine')} />
      )}
      {plot.fix && <FixFigures plot={plot} fix={plot.fix} />}
      <Group title={t('plots.fix.bearings')}>
        {plot.bearings.map((bearing) => (
          <LineRow key={bearing.id} bearing={bearing} />
        ))}
      </Group>
    </Sheet>
  );
}
