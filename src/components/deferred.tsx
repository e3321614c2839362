import { useEffect, useState, type ComponentType } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

export type ViewSelector<Props> = (
  views: typeof import('../deferredViews'),
) => ComponentType<Props>;

const preloadQueue: (() => Promise<unknown>)[] = [];

/** Loads the next queued component. Returns false when the queue is empty. */
export async function preloadNextView(): Promise<boolean> {
  const loadView = preloadQueue.shift();
  // Ignore a failure here: mounting the component retries the load and reports the error.
  await loadView?.().catch(() => {});
  return loadView !== undefined;
}

/**
 * Wraps a component from `deferredViews` so that start-up does not load it. Unlike `React.lazy`,
 * it renders synchronously once preloaded and avoids Suspense's 300 ms fallback throttle.
 */
export function createDeferredView<Props extends object>(
  selectView: ViewSelector<Props>,
  Placeholder?: ComponentType,
): ComponentType<Props> {
  let loadedView: ComponentType<Props> | null = null;
  const loadView = async () => (loadedView ??= selectView(await import('../deferredViews')));
  preloadQueue.push(loadView);

  return function Deferred(props: Props) {
    const [Component, setComponent] = useState(() => loadedView);
    const { showBoundary } = useErrorBoundary();
    useEffect(() => {
      if (!Component) loadView().then((view) => setComponent(() => view), showBoundary);
    }, [Component, showBoundary]);
    if (Component) return <Component {...props} />;
    return Placeholder ? <Placeholder /> : null;
  };
}
