import { useTranslation } from 'react-i18next';

import { Callout } from '../../../components/molecules/Callout';
import { Group } from '../../../components/molecules/Group';
import { GroupRow } from '../../../components/molecules/GroupRow';
import { createDefaultSector, MIN_BEARING_DISTANCE_M } from '../../../domain/anchor/sector';
import { bearingDeg } from '../../../domain/geodesy';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import { useUnits } from '../../../hooks/useUnits';
import { OffsetRow } from './OffsetRow';
import { RadiusControl } from './RadiusControl';
import type { AreaEditor } from './useAreaEditor';

export function AdjustControls({ editor }: { editor: AreaEditor }) {
  const { t } = useTranslation();
  const { stores } = useApp();
  const { formatLength, formatTrueDirection } = useUnits();
  const sector = useAppStore('anchor', (anchor) => anchor.sector);
  const isCircleSmall = useAppStore(
    'anchor',
    ({ radiusM }) => radiusM < 2 * MIN_BEARING_DISTANCE_M,
  );

  function toggleSector(): void {
    const { watch, boatPosition } = stores.anchor.getState();
    const boatBearingDeg = watch && boatPosition ? bearingDeg(watch, boatPosition) : 0;
    editor.requestChange({ sector: sector ? null : createDefaultSector(boatBearingDeg) });
  }

  const sectorHint = sector
    ? t('anchor.sector.range', {
        from: formatTrueDirection(sector.fromDeg).text,
        to: formatTrueDirection(sector.toDeg).text,
      })
    : t('anchor.sector.hint');
  return (
    <>
      <RadiusControl onChange={editor.requestChange} />
      <Group>
        <GroupRow
          icon="chart-pie-outline"
          title={t('anchor.sector.title')}
          hint={sectorHint}
          checked={sector !== null}
          onPress={toggleSector}
        />
        <OffsetRow title={t('anchor.offset.title')} onPlace={editor.requestChange} />
      </Group>
      {sector && isCircleSmall && (
        <Callout
          title={t('anchor.sector.tooClose', {
            distance: formatLength(MIN_BEARING_DISTANCE_M).text,
          })}
        />
      )}
    </>
  );
}
