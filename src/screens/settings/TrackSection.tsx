import { useTranslation } from 'react-i18next';

import { Group } from '../../components/molecules/Group';
import { LengthRow, NumberRow } from '../../components/organisms/NumberRow';
import { SETTING_RANGES } from '../../domain/settings';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';

export function TrackSection() {
  const { t } = useTranslation();
  const { change } = useApp().services.settings;
  const intervalS = useAppStore('settings', (settings) => settings.trackIntervalS);
  const moveM = useAppStore('settings', (settings) => settings.minMoveM);
  return (
    <Group title={t('common.tabs.tracks')}>
      <NumberRow
        title={t('tracks.settings.interval')}
        hint={t('tracks.settings.intervalHint')}
        unit="s"
        value={intervalS}
        range={SETTING_RANGES.trackIntervalS}
        onChange={(trackIntervalS) => change({ trackIntervalS })}
      />
      <LengthRow
        title={t('tracks.settings.drift')}
        hint={t('tracks.settings.driftHint')}
        valueM={moveM}
        rangeM={SETTING_RANGES.minMoveM}
        onChange={(minMoveM) => change({ minMoveM })}
      />
    </Group>
  );
}
