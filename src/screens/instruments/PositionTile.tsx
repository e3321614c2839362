import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppPressable } from '../../components/atoms/AppPressable';
import { makeStyles } from '../../theme';
import type { InstrumentProps } from '../../widgets/instrumentProps';
import { PositionWidget } from '../../widgets/PositionWidget';
import { MaydayPortal } from '../mayday/MaydayPortal';

/** The position, as a button that opens the Mayday card. */
export function PositionTile({ testIDPrefix }: InstrumentProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isMaydayOpen, setMaydayOpen] = useState(false);
  return (
    <>
      <AppPressable
        accessibilityHint={t('mayday.tileHint')}
        onPress={() => setMaydayOpen(true)}
        style={styles.tile}
      >
        <PositionWidget linkLabel={t('mayday.button')} testIDPrefix={testIDPrefix} />
      </AppPressable>
      {isMaydayOpen && <MaydayPortal onClose={() => setMaydayOpen(false)} />}
    </>
  );
}

const useStyles = makeStyles(() => ({ tile: { flexGrow: 1 } }));
