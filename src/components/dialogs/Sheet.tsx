import { Portal } from '@gorhom/portal';
import { usePathname } from 'expo-router';
import { useContext, useEffect, useEffectEvent, useId, useState } from 'react';
import { useStore } from 'zustand';

import { useApp } from '../../hooks/useApp';
import { InViewContext } from '../../hooks/useVisibility';
import { isAnchorAlarm } from '../../services/alarm/alertTable';
import { LoggingErrorBoundary } from '../LoggingErrorBoundary';
import { SheetFrame, type SheetProps } from './SheetFrame';

/**
 * Acknowledging an alarm opens the Anchor tab, which a sheet must not cover. An alarm closes the
 * sheet, unless it holds typed text and belongs to another screen. Returns whether such a sheet is
 * hidden, which it is until its screen is back in view.
 */
function useAlarmInterruption({ onClose, dirty, insistent }: SheetProps): boolean {
  const { alarm } = useApp().stores;
  const inViewStore = useContext(InViewContext);
  const pathname = usePathname();
  const [isInterrupted, setInterrupted] = useState(false);
  const handleAlarm = useEffectEvent(() => {
    const isOnAnchorTab = inViewStore.getState() && pathname === '/anchor';
    if (dirty && !isOnAnchorTab) setInterrupted(true);
    else onClose();
  });

  useEffect(() => {
    if (insistent) return;
    return alarm.subscribe(({ activeAlerts }, previous) => {
      if (activeAlerts.some(isAnchorAlarm) && !previous.activeAlerts.some(isAnchorAlarm)) {
        handleAlarm();
      }
    });
  }, [alarm, insistent]);

  return useStore(inViewStore, (isInView) => isInterrupted && !isInView);
}

/**
 * Every dialog of the tabs; render it to open it. It is drawn at the root, under the MOB button and
 * any alarm, which a native modal would cover. Keep a field's state inside it, as `Field` does.
 */
export function Sheet(props: SheetProps) {
  const sheetId = useId();
  const isHidden = useAlarmInterruption(props);
  if (isHidden) return null;
  return (
    <Portal>
      <LoggingErrorBoundary key={sheetId} viewName="Sheet" fallback={null} onError={props.onClose}>
        <SheetFrame {...props} />
      </LoggingErrorBoundary>
    </Portal>
  );
}
