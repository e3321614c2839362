import { useTranslation } from 'react-i18next';

import { Group } from '../../components/molecules/Group';
import { LengthRow, NumberRow } from '../../components/organisms/NumberRow';
import { SETTING_RANGES } from '../../domain/settings';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';

export function AdvancedSection() {
  const { t } = useTranslation();
  const { change } = useApp().services.settings;
  const intervalS = useAppStore('settings', (settings) => settings.trackIntervalS);
  const moveM = useAppStore('settings', (settings) => settings.minMoveM);
  const confirmS = useAppStore('settings', (settings) => settings.anchorConfirmS);
  const limitMb = useAppStore('settings', (settings) => settings.cacheLimitMb);
  return (
    <Group title={t('settings.advanced')}>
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
      <NumberRow
        title={t('anchor.settings.confirm')}
        hint={t('anchor.settings.confirmHint')}
        unit="s"
        value={confirmS}
        range={SETTING_RANGES.anchorConfirmS}
        onChange={(anchorConfirmS) => change({ anchorConfirmS })}
      />
      <NumberRow
        title={t('offline.cache.limit')}
        hint={t('offline.cache.limitHint')}
        unit="MB"
        value={limitMb}
        range={SETTING_RANGES.cacheLimitMb}
        onChange={(cacheLimitMb) => change({ cacheLimitMb })}
      />
    </Group>
  );
}
