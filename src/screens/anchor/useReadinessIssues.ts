import { useCallback } from 'react';

import type { ReadinessIssue } from '../../domain/anchor/readinessIssues';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { useInView } from '../../hooks/useInView';

const CHECK_PERIOD_MS = 2000;

/** What could keep this phone's alarm from being heard, rechecked often while the screen is visible. */
export function useReadinessIssues(): ReadinessIssue[] {
  const { adapters, services } = useApp();
  useInView(
    useCallback(() => {
      const checkSettings = () => void services.readiness.checkSystemSettings();
      checkSettings();
      return adapters.clock.every(CHECK_PERIOD_MS, checkSettings);
    }, [adapters, services]),
  );
  return useAppStore('readiness', ({ issues }) => issues);
}
