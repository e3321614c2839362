import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '../../components/molecules/Callout';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { getFixStatus } from '../../store/positionSelectors';
import { useBallSource } from './useBallSource';

const ICONS = {
  interference: 'magnet-on',
  followsCog: 'compass-off-outline',
  noDirection: 'compass-off-outline',
  cannotSight: 'compass-off-outline',
  cogMismatch: 'call-split',
  offMount: 'screen-rotation',
  turned: 'screen-rotation',
  noFix: 'map-marker-off-outline',
  poorFix: 'map-marker-question-outline',
} as const;

interface Props extends Pick<ComponentProps<typeof Callout>, 'action'> {
  kind: keyof typeof ICONS;
}

const Caution = ({ kind, action }: Props) => {
  const { t } = useTranslation();
  return (
    <Callout
      icon={ICONS[kind]}
      title={t(`compass.caution.${kind}.title`)}
      body={t(`compass.caution.${kind}.body`)}
      action={action}
    />
  );
};

export function SteeringCaution() {
  const { t } = useTranslation();
  const { confirmHeading } = useApp().services.attitude;
  const source = useBallSource();
  const quality = useAppStore('attitude', (attitude) => attitude.headingQuality);
  switch (quality) {
    case 'good':
    case 'waiting':
      return null;
    case 'noCompass':
      return <Caution kind={source === 'cog' ? 'followsCog' : 'noDirection'} />;
    case 'interference':
    case 'offMount':
      return <Caution kind={quality} />;
    case 'cogMismatch':
    case 'turned':
      return (
        <Caution
          kind={quality}
          action={{ label: t('compass.confirmHeading'), onPress: confirmHeading }}
        />
      );
  }
}

export function BearingCaution() {
  const quality = useAppStore('attitude', (attitude) => attitude.headingQuality);
  const fixStatus = useAppStore('position', getFixStatus);
  const hasTarget = useAppStore('bearings', ({ target }) => target !== null);
  if (quality === 'noCompass') return <Caution kind="cannotSight" />;
  return (
    <>
      {quality === 'interference' && <Caution kind="interference" />}
      {fixStatus !== 'good' && !hasTarget && (
        <Caution kind={fixStatus === 'stale' ? 'noFix' : 'poorFix'} />
      )}
    </>
  );
}
