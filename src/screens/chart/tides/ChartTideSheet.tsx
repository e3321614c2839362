import { memo } from 'react';

import { TideSheet } from '../../../components/organisms/tides/TideSheet';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';

export const ChartTideSheet = memo(function ChartTideSheet() {
  const { tides } = useApp().services;
  const selection = useAppStore('tides', (state) => state.selection);
  return selection && <TideSheet selection={selection} onClose={tides.clearSelection} />;
});
