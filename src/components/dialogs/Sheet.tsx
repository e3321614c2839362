import { Portal } from '@gorhom/portal';
import { useEffect, useEffectEvent, useId } from 'react';

import { useApp } from '../../hooks/useApp';
import { isAnchorAlarm } from '../../services/alarm/alertTable';
import { LoggingErrorBoundary } from '../LoggingErrorBoundary';
import { SheetFrame, type SheetProps } from './SheetFrame';

/** Acknowledging an alarm opens the Anchor tab, which an open sheet would cover. */
function useCloseOnAlarm({ onClose, insistent }: SheetProps): void {
  const { alarm } = useApp().stores;
  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    if (insistent) return;
    return alarm.subscribe(({ activeAlerts }, previous) => {
      if (activeAlerts.some(isAnchorAlarm) && !previous.activeAlerts.some(isAnchorAlarm))
        closeSheet();
    });
  }, [alarm, insistent]);
}

/**
 * Every dialog of the tabs; render it to open it. It is drawn at the root, under the MOB button and
 * any alarm, which a native modal would cover. Keep a field's state inside it, as `Field` does.
 */
export function Sheet(props: SheetProps) {
  useCloseOnAlarm(props);
  return (
    <Portal>
      <LoggingErrorBoundary key={useId()} viewName="Sheet" fallback={null} onError={props.onClose}>
        <SheetFrame {...props} />
      </LoggingErrorBoundary>
    </Portal>
  );
}
