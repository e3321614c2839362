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

/** Sets the anchor afterwards, from where the boat lay and how she headed as this was opened. */
export function OffsetSheet({ from, onClose }: { from: LatLon; onClose: () => void }) {
  const { t } = useTranslation();
  const { services, stores } = useApp();
  const { lengthUnit } = useUnits();
  const [attitude] = useState(stores.attitude.getState);
  const { hdgMagDeg, variationDeg } = attitude;
  const hdgTrueDeg = getTrustedHeadingDeg(attitude);
  // Without variation, a magnetic bearing cannot be put on the chart.
  const north = variationDeg === null ? 'true' : stores.settings.getState().headingRef;
  const bow =
    hdgTrueDeg === null
      ? ''
      : formatConvertedDirection(hdgTrueDeg, 'true', north, variationDeg).digits.replace('°', '');
  const emptyHint = hdgMagDeg === null ? undefined : t('compass.notPrefilled');
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { distM: '', bearingDeg: bow },
    resolver: zodResolver(createOffsetSchema(lengthUnit)),
  });

  const place = handleSubmit(({ distM, bearingDeg }) => {
    const trueDeg = north === 'true' ? bearingDeg : trueFromMagnetic(bearingDeg, variationDeg ?? 0);
    services.anchor.placeAnchor(destination(from, trueDeg, distM));
    onClose();
  });
  const submit = () => void place();
  const actions = (
    <>
      <Button grow label={t('common.cancel')} onPress={onClose} />
      <Button grow kind="primary" label={t('anchor.offset.confirm')} onPress={submit} />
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
        onSubmitEditing={submit}
      />
      <Field
        control={control}
        name="bearingDeg"
        label={t('anchor.offset.bearing')}
        unit={`°${formatDirection(null, north).unit}`}
        hint={bow ? t('anchor.offset.fromBow') : emptyHint}
        inputMode="decimal"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
