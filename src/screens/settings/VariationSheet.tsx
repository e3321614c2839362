import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ValueSheet } from '../../components/dialogs/ValueSheet';
import { Pills } from '../../components/molecules/Pills';
import { SETTING_RANGES } from '../../domain/settings';
import { formatShortNumber } from '../../presentation/numbers';
import { createNumberSchema } from '../../presentation/typedInput';

const SIDES = ['west', 'east'] as const;

interface Props {
  /** Positive east, here and in `onSave`. */
  initialDeg: number | null;
  onSave: (variationDeg: number) => void;
  onClose: () => void;
}

/** Takes degrees and a side, as a chart prints them, so that nobody has to know the sign. */
export function VariationSheet({ initialDeg, onSave, onClose }: Props) {
  const { t } = useTranslation();
  const [side, setSide] = useState<(typeof SIDES)[number]>((initialDeg ?? 0) < 0 ? 'west' : 'east');
  return (
    <ValueSheet
      title={t('compass.settings.manualValue')}
      label={t('compass.settings.degrees')}
      hint={t('compass.settings.fromChart')}
      initial={initialDeg === null ? '' : formatShortNumber(Math.abs(initialDeg))}
      inputMode="decimal"
      schema={createNumberSchema({ min: 0, max: SETTING_RANGES.variationDeg.max })}
      onSave={(deg) => onSave(side === 'west' ? -deg : deg)}
      onClose={onClose}
    >
      <Pills
        label={t('compass.settings.side')}
        options={SIDES.map((value) => ({ value, label: t(`compass.settings.${value}`) }))}
        value={side}
        onChange={setSide}
      />
    </ValueSheet>
  );
}
