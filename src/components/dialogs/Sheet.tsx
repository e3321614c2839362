import { Portal } from '@gorhom/portal';
import { useId } from 'react';

import { LoggingErrorBoundary } from '../LoggingErrorBoundary';
import { SheetFrame, type SheetProps } from './SheetFrame';
import { DirtyChildIdsContext, useAlarmInterruption } from './useAlarmInterruption';

/**
 * Every dialog of the tabs; render it to open it. It is drawn at the root, under the MOB button and
 * any alarm, which a native modal would cover. Keep a field's state inside it, as `Field` does.
 */
export function Sheet(props: SheetProps) {
  const sheetId = useId();
  const { isHidden, dirtyChildIds } = useAlarmInterruption(props);
  return (
    <Portal>
      <LoggingErrorBoundary key={sheetId} viewName="Sheet" fallback={null} onError={props.onClose}>
        <DirtyChildIdsContext value={dirtyChildIds}>
          <SheetFrame {...props} isHidden={isHidden} />
        </DirtyChildIdsContext>
      </LoggingErrorBoundary>
    </Portal>
  );
}
