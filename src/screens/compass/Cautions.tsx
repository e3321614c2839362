import { Callout } from '../../components/molecules/Callout';
import { useAppStore } from '../../hooks/useAppStore';
import { useHeadingSource } from '../../hooks/useSmoothHeading';
import { t } from '../../i18n';

const ICONS = {
  interference: 'magnet-on',
  followsCog: 'compass-off-outline',
  noDirection: 'compass-off-outline',
  cannotSight: 'compass-off-outline',
  offMount: 'screen-rotation',
  noFix: 'map-marker-off-outline',
} as const;

const Caution = ({ of }: { of: keyof typeof ICONS }) => (
  <Callout
    icon={ICONS[of]}
    title={t(`compass.caution.${of}.title`)}
    body={t(`compass.caution.${of}.body`)}
  />
);

export function SteeringCaution() {
  const source = useHeadingSource();
  const noCompass = useAppStore('attitude', (attitude) => attitude.noCompass);
  const interference = useAppStore('attitude', (attitude) => attitude.interference);
  const offMount = useAppStore('attitude', (attitude) => attitude.offMount);
  return (
    <>
      {noCompass && <Caution of={source === 'cog' ? 'followsCog' : 'noDirection'} />}
      {interference && <Caution of="interference" />}
      {offMount && !noCompass && !interference && <Caution of="offMount" />}
    </>
  );
}

export function BearingCaution() {
  const noCompass = useAppStore('attitude', (attitude) => attitude.noCompass);
  const interference = useAppStore('attitude', (attitude) => attitude.interference);
  const live = useAppStore('position', (position) => position.live);
  if (noCompass) return <Caution of={interference ? 'interference' : 'cannotSight'} />;
  return (
    <>
      {interference && <Caution of="interference" />}
      {!live && <Caution of="noFix" />}
    </>
  );
}
