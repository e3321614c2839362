import { Portal } from '@gorhom/portal';
import { useId } from 'react';

import { LoggingErrorBoundary } from '../LoggingErrorBoundary';
import { SheetFrame, type SheetProps } from './SheetFrame';

/**
 * Every dialog of the tabs; render it to open it. It is drawn at the root, under the MOB button and
 * any alarm, which a native modal would cover. Keep a field's state inside it, as `Field` does.
 */
export function Sheet(props: SheetProps) {
  return (
    <Portal>
      <LoggingErrorBoundary key={useId()} viewName="Sheet" fallback={null} onError={props.onClose}>
        <SheetFrame {...props} />
      </LoggingErrorBoundary>
    </Portal>
  );
}
