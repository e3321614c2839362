import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupRow } from '../../../components/molecules/GroupRow';
import type { LatLon } from '../../../domain/geodesy';
import { useApp } from '../../../hooks/useApp';
import { OffsetSheet } from './OffsetSheet';

interface Props {
  title: string;
  hint?: string;
  onPlace: (anchor: LatLon) => void;
}

/** Opens the distance and bearing form, which needs a good fix to measure from. */
export function OffsetRow({ title, hint, onPlace }: Props) {
  const { t } = useTranslation();
  const { services, stores } = useApp();
  const [origin, setOrigin] = useState<LatLon | null>(null);

  function openSheet(): void {
    const { fix, live } = stores.position.getState();
    if (live && fix?.quality === 'good') return setOrigin(fix);
    services.notify({ text: t(live ? 'anchor.needsGoodFix' : 'anchor.needsFix'), tone: 'warning' });
  }

  return (
    <>
      <GroupRow icon="math-compass" title={title} hint={hint} onPress={openSheet} />
      {origin && <OffsetSheet from={origin} onPlace={onPlace} onClose={() => setOrigin(null)} />}
    </>
  );
}
