import { usePathname } from 'expo-router';
import { createContext, useContext, useEffect, useEffectEvent, useId, useState } from 'react';

import { useApp } from '../../hooks/useApp';
import { isAnchorAlarm } from '../../services/alarm/alertTable';
import type { SheetProps } from './SheetFrame';

/** The ids of the sheets with typed text that the enclosing sheet has opened. */
export const DirtyChildIdsContext = createContext<Set<string> | null>(null);

/**
 * Acknowledging an alarm opens the Anchor tab, which a sheet must not cover. An alarm closes the
 * sheet, unless it or one that it opened holds typed text and it belongs to another screen. Such a
 * sheet is hidden while its screen is not the current one.
 */
export function useAlarmInterruption({ onClose, dirty, insistent }: SheetProps) {
  const { alarm } = useApp().stores;
  const sheetId = useId();
  const pathname = usePathname();
  const dirtySiblingIds = useContext(DirtyChildIdsContext);
  const [dirtyChildIds] = useState(() => new Set<string>());
  const [interruptedPathname, setInterruptedPathname] = useState<string | null>(null);

  const handleAlarm = useEffectEvent(() => {
    const ownPathname = interruptedPathname ?? pathname;
    const hasTypedText = dirty || dirtyChildIds.size > 0;
    if (hasTypedText && ownPathname !== '/anchor') setInterruptedPathname(ownPathname);
    else onClose();
  });

  useEffect(() => {
    if (!dirty) return;
    dirtySiblingIds?.add(sheetId);
    return () => void dirtySiblingIds?.delete(sheetId);
  }, [dirty, dirtySiblingIds, sheetId]);

  useEffect(() => {
    if (insistent) return;
    return alarm.subscribe(({ activeAlerts }, previous) => {
      if (activeAlerts.some(isAnchorAlarm) && !previous.activeAlerts.some(isAnchorAlarm)) {
        handleAlarm();
      }
    });
  }, [alarm, insistent]);

  const isHidden = interruptedPathname !== null && interruptedPathname !== pathname;
  return { isHidden, dirtyChildIds };
}
