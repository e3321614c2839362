import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '../../components/molecules/Group';
import { GroupRow } from '../../components/molecules/GroupRow';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { BoatDetailsSheet } from './BoatDetailsSheet';

export function BoatSection() {
  const { t } = useTranslation();
  const { change } = useApp().services.settings;
  const boat = useAppStore('settings', (settings) => settings.boat);
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      <Group title={t('mayday.boat.section')}>
        <GroupRow
          title={t('mayday.boat.title')}
          hint={t('mayday.boat.hint')}
          value={boat.name ?? boat.callSign ?? boat.mmsi ?? undefined}
          onPress={() => setEditing(true)}
        />
      </Group>
      {isEditing && (
        <BoatDetailsSheet
          initial={boat}
          onSave={(details) => change({ boat: details })}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
