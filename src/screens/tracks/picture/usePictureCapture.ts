import { useCallback, useEffect, useState, type RefObject } from 'react';
import type { View } from 'react-native';

import { useApp } from '../../../hooks/useApp';
import { useInView } from '../../../hooks/useInView';

/**
 * Captures `card` once `onDrawn` has been called. Mount the card only while `isCardMounted`: a hidden
 * view captures as blank, so leaving the screen discards the attempt and returning starts another.
 */
export function usePictureCapture(card: RefObject<View | null>) {
  const { share, logger } = useApp().adapters;
  const [stage, setStage] = useState<'hidden' | 'drawing' | 'drawn' | 'failed'>('hidden');
  const [uri, setUri] = useState<string | null>(null);

  useInView(
    useCallback(() => {
      setStage('drawing');
      return () => setStage('hidden');
    }, []),
  );

  useEffect(() => {
    if (stage !== 'drawn') return;
    let isCurrent = true;
    // A native view is drawn in the frame after its layout is reported.
    const frame = requestAnimationFrame(() => {
      if (!card.current) return;
      share.capture(card.current).then(
        (capturedUri) => isCurrent && setUri(capturedUri),
        (error: unknown) => {
          logger.logError('tracks', 'capture share image', error);
          if (isCurrent) setStage('failed');
        },
      );
    });
    return () => {
      isCurrent = false;
      cancelAnimationFrame(frame);
    };
  }, [card, share, logger, stage]);

  return {
    uri,
    isCardMounted: stage === 'drawing' || stage === 'drawn',
    hasFailed: stage === 'failed',
    onDrawn: () => setStage((current) => (current === 'drawing' ? 'drawn' : current)),
    restartCapture(): void {
      setUri(null);
      setStage('drawing');
    },
  };
}
