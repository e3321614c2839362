import { InstrumentCard } from '../components/molecules/InstrumentCard';
import { Reading } from '../components/molecules/Reading';
import { useAppStore } from '../hooks/useAppStore';
import { t } from '../i18n';
import { showHeel } from '../presentation/quantities';

const COLORS = { port: 'danger', starboard: 'good', level: 'text' } as const;

function Heel({ testID }: { testID: string }) {
  const { digits, side } = showHeel(useAppStore('attitude', (attitude) => attitude.heelDeg));
  return (
    <Reading
      label={t(`instruments.heel.${side ?? 'title'}`)}
      digits={digits}
      chars={4}
      color={COLORS[side ?? 'level']}
      testID={testID}
    />
  );
}

export function HeelWidget({ testID = 'heel' }) {
  const offMount = useAppStore('attitude', (attitude) => attitude.offMount);
  return (
    <InstrumentCard
      title={t('instruments.heel.title')}
      icon="angle-acute"
      note={offMount && t('instruments.heel.offMount')}
      warn
      testID={`tile-${testID}`}
    >
      <Heel testID={testID} />
    </InstrumentCard>
  );
}
