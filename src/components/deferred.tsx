import { useEffect, useState, type ComponentType } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useStartupComplete } from '../hooks/useStartupComplete';

type DeferredViews = typeof import('../deferredViews');

export type ViewSelector<Props> = (views: DeferredViews) => ComponentType<Props>;

let loadedViews: DeferredViews | null = null;

const loadViews = async () => (loadedViews ??= await import('../deferredViews'));

/** Loads the deferred views after start-up, before their first use. */
export function usePreloadViews(): void {
  const isStartupComplete = useStartupComplete();
  useEffect(() => {
    // Ignore a failure here: mounting a view retries the load and reports the error.
    if (isStartupComplete) loadViews().catch(() => {});
  }, [isStartupComplete]);
}

/**
 * Wraps a component from `deferredViews` so that start-up does not load it. Unlike `React.lazy`,
 * it renders synchronously once preloaded and avoids Suspense's 300 ms fallback throttle.
 */
export function createDeferredView<Props extends object>(
  selectView: ViewSelector<Props>,
  Placeholder?: ComponentType,
): ComponentType<Props> {
  return function Deferred(props: Props) {
    const [Component, setComponent] = useState(() => loadedViews && selectView(loadedViews));
    const { showBoundary } = useErrorBoundary();
    useEffect(() => {
      if (Component) return;
      loadViews().then((views) => setComponent(() => selectView(views)), showBoundary);
    }, [Component, showBoundary]);
    if (Component) return <Component {...props} />;
    return Placeholder ? <Placeholder /> : null;
  };
}
