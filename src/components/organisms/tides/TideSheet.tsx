import { useTranslation } from 'react-i18next';

import { formatMaxStationDistance } from '../../../presentation/tides';
import type { TideSelection } from '../../../store/tidesStore';
import { Sheet } from '../../dialogs/Sheet';
import { EmptyState } from '../../molecules/EmptyState';
import { StationTides } from './StationTides';

/** A station's tides, or the reason why there is no station. */
export function TideSheet({ selection, onClose }: { selection: TideSelection; onClose(): void }) {
  const { t } = useTranslation();
  if (selection.kind === 'station') {
    const { station, chartCenter } = selection;
    return (
      <Sheet title={station.name} onClose={onClose}>
        <StationTides key={station.id} station={station} chartCenter={chartCenter} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('tides.title')} onClose={onClose}>
      <EmptyState
        icon="waves-arrow-up"
        title={t(`tides.${selection.kind}.title`, { distance: formatMaxStationDistance() })}
        body={t(`tides.${selection.kind}.body`)}
      />
    </Sheet>
  );
}
