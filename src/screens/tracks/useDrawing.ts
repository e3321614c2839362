import { useEffect, useState } from 'react';

import type { TrackDrawing } from '../../domain/track/digest';
import type { Track } from '../../domain/track/track';
import { useApp } from '../../hooks/useApp';

/** A track's line and speeds, kept up with a recording. Null until they are first read. */
export function useDrawing({ id, points }: Track) {
  const { draw } = useApp().services.tracks;
  const [drawing, setDrawing] = useState<TrackDrawing | null>(null);
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (failed) return;
    let wanted = true;
    draw(id).then(
      (drawn) => wanted && setDrawing(drawn),
      () => wanted && setFailed(true),
    );
    return () => void (wanted = false);
  }, [draw, id, points, failed]);

  return { drawing, failed, retry: () => setFailed(false) };
}
