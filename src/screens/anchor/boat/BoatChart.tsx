import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '../../../components/molecules/EmptyState';
import { useBoatOverlay } from '../../../components/organisms/chart/overlays/useBoatOverlay';
import type { SwingArea } from '../../../domain/anchor/zone';
import { useAppStore } from '../../../hooks/useAppStore';
import { useBoatSwing } from '../../../hooks/useSwing';
import { getExactRadiusM } from '../../../store/anchorStore';
import { SwingChart } from '../SwingChart';
import type { AreaEditor } from './useAreaEditor';

/** Until an anchor is set, the circle moves with the boat to show the room that it would need. */
export function BoatChart({ editor }: { editor: AreaEditor }) {
  const { t } = useTranslation();
  const { area, state, trail, position } = useBoatSwing();
  const radiusM = useAppStore('anchor', getExactRadiusM);
  const fix = useAppStore('position', (positionState) => positionState.fix);
  const boatOverlay = useBoatOverlay();
  const shownArea = area ?? (fix && { lat: fix.lat, lon: fix.lon, radiusM });

  if (!shownArea) {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={styles.waiting}>
        <EmptyState
          icon="crosshairs-question"
          title={t('anchor.waiting.title')}
          body={t('anchor.waiting.body')}
        />
      </ScrollView>
    );
  }

  // A finger that pans the chart can catch the pin, so on an armed watch every drag of it asks.
  const handleChange = (change: Partial<SwingArea>) =>
    editor.requestChange(change, { alwaysAsk: change.lat !== undefined });
  return (
    <SwingChart
      area={{ ...shownArea, ...editor.pendingChange }}
      state={state}
      trail={trail}
      boat={position ?? fix}
      boatOverlay={boatOverlay}
      onChange={state === 'idle' || editor.isAdjusting ? handleChange : undefined}
    />
  );
}

const styles = StyleSheet.create({ waiting: { flexGrow: 1 } });
