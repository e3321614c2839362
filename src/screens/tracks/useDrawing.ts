import { useEffect, useState } from 'react';

import type { TrackDrawing } from '../../domain/track/trackAggregator';
import type { Track } from '../../domain/track/track';
import { useApp } from '../../hooks/useApp';

/** A track's line and speeds, kept up with a recording. Null until they are first read. */
export function useDrawing({ id, points, trim }: Track) {
  const { adapters, services } = useApp();
  const { loadDrawing } = services.tracks;
  const [drawing, setDrawing] = useState<TrackDrawing | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    let isCurrent = true;
    loadDrawing(id).then(
      (result) => {
        if (isCurrent) setDrawing(result);
      },
      (error: unknown) => {
        adapters.logger.logError('tracks', 'read track drawing', error);
        if (isCurrent) setHasFailed(true);
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [adapters, loadDrawing, id, points, trim?.fromIndex, hasFailed]);

  return { drawing, hasFailed, onRetry: () => setHasFailed(false) };
}
