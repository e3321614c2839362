import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '../../components/molecules/Group';
import { GroupRow } from '../../components/molecules/GroupRow';
import { Pills } from '../../components/molecules/Pills';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { formatVariation } from '../../presentation/quantities';
import { LevelRow } from './LevelRow';
import { VariationSheet } from './VariationSheet';

const SOURCES = ['auto', 'manual'] as const;

export function CompassSection() {
  const { t } = useTranslation();
  const { change } = useApp().services.settings;
  const manualDeg = useAppStore('settings', (settings) => settings.variationDeg);
  const lastManualDeg = useAppStore('settings', (settings) => settings.lastManualVariationDeg);
  const earth = useAppStore('attitude', (attitude) => attitude.earth);
  const [isEditing, setEditing] = useState(false);

  const modelHint = earth
    ? t(`compass.settings.${earth.expired ? 'expired' : 'modelled'}`, {
        variation: formatVariation(earth.variationDeg),
      })
    : t('compass.settings.unknown');

  const modelledDeg = earth && Math.round(earth.variationDeg * 10) / 10;

  function selectSource(source: (typeof SOURCES)[number]): void {
    if (source === 'manual') setEditing(true);
    else if (manualDeg !== null) change({ variationDeg: null, lastManualVariationDeg: manualDeg });
  }

  return (
    <>
      <Group title={t('common.tabs.compass')}>
        <GroupRow title={t('compass.settings.variation')} hint={modelHint}>
          <Pills
            label={t('compass.settings.variation')}
            options={SOURCES.map((value) => ({ value, label: t(`compass.settings.${value}`) }))}
            value={manualDeg === null ? 'auto' : 'manual'}
            onChange={selectSource}
          />
        </GroupRow>
        {manualDeg !== null && (
          <GroupRow
            title={t('compass.settings.manualValue')}
            value={formatVariation(manualDeg)}
            onPress={() => setEditing(true)}
          />
        )}
        <LevelRow />
      </Group>
      {isEditing && (
        <VariationSheet
          initialDeg={manualDeg ?? lastManualDeg ?? modelledDeg}
          onSave={(variationDeg) => change({ variationDeg })}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
