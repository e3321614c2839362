import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { Button } from '../../../components/atoms/Button';
import { Sheet } from '../../../components/dialogs/Sheet';
import { Field } from '../../../components/molecules/Field';
import { RADIUS_RANGE_M } from '../../../domain/anchor/watch';
import { trueFromMagnetic } from '../../../domain/angles';
import { getTrustedHeadingDeg } from '../../../domain/attitude/headingQuality';
import { destination, type LatLon } from '../../../domain/geodesy';
import type { LengthUnit } from '../../../domain/settings';
import { useApp } from '../../../hooks/useApp';
import { useUnits } from '../../../hooks/useUnits';
import {
  formatDirection,
  formatConvertedDirection,
  getUnitSymbol,
} from '../../../presentation/quantities';
import { createLengthSchema, createNumberSchema } from '../../../presentation/typedInput';

const createOffsetSchema = (lengthUnit: LengthUnit) =>
  z.object({
    distM: createLengthSchema({ min: 0, max: RADIUS_RANGE_M.max }, lengthUnit),
    bearingDeg: createNumberSchema({ min: 0, max: 360 }),
  });

interface Props {
  from: LatLon;
  onPlace: (anchor: LatLon) => void;
  onClose: () => void;
}

/** Locates the anchor from the boat's position and heading at the time this was opened. */
export function OffsetSheet({ from, onPlace, onClose }: Props) {
  const { t } = useTranslation();
  const { stores } = useApp();
  const { lengthUnit } = useUnits();
  const [attitude] = useState(stores.attitude.getState);
  const { hdgMagDeg, variationDeg } = attitude;
  const hdgTrueDeg = getTrustedHeadingDeg(attitude);
  // Without variation, a magnetic bearing cannot be put on the chart.
  const headingRef = variationDeg === null ? 'true' : stores.settings.getState().headingRef;
  const headingDigits =
    hdgTrueDeg === null
      ? ''
      : formatConvertedDirection(hdgTrueDeg, 'true', headingRef, variationDeg).digits.replace(
          '°',
          '',
        );
  const emptyHint = hdgMagDeg === null ? undefined : t('compass.notPrefilled');
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { distM: '', bearingDeg: headingDigits },
    resolver: zodResolver(createOffsetSchema(lengthUnit)),
  });

  const placeAnchor = handleSubmit(({ distM, bearingDeg }) => {
    const trueDeg =
      headingRef === 'true' ? bearingDeg : trueFromMagnetic(bearingDeg, variationDeg ?? 0);
    onPlace(destination(from, trueDeg, distM));
    onClose();
  });
  const submitForm = () => void placeAnchor();
  const actions = (
    <>
      <Button grow label={t('common.cancel')} onPress={onClose} />
      <Button grow kind="primary" label={t('anchor.offset.confirm')} onPress={submitForm} />
    </>
  );

  return (
    <Sheet
      title={t('anchor.offset.title')}
      onClose={onClose}
      dirty={formState.isDirty}
      actions={actions}
    >
      <Field
        control={control}
        name="distM"
        label={t('anchor.offset.distance')}
        unit={getUnitSymbol(lengthUnit)}
        inputMode="decimal"
        autoFocus
        onSubmitEditing={submitForm}
      />
      <Field
        control={control}
        name="bearingDeg"
        label={t('anchor.offset.bearing')}
        unit={`°${formatDirection(null, headingRef).unit}`}
        hint={headingDigits ? t('anchor.offset.fromBow') : emptyHint}
        inputMode="decimal"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
