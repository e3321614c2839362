import { useEffect, useState, type ComponentType } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

const waiting: (() => Promise<unknown>)[] = [];

/** Loads the next deferred component ahead of its use, and tells whether there was one. */
export async function preloadNext(): Promise<boolean> {
  const load = waiting.shift();
  // A failure is reported when the component is used, which tries again.
  await load?.().catch(() => {});
  return load !== undefined;
}

/**
 * A component whose code stays out of start-up. Unlike `React.lazy` it renders at once when it has
 * been preloaded, and never waits out the 300 ms for which Suspense holds a fallback.
 */
export function deferred<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  Placeholder?: ComponentType,
): ComponentType<Props> {
  let loaded: ComponentType<Props> | null = null;
  const fetchCode = async () => (loaded ??= await load());
  waiting.push(fetchCode);

  return function Deferred(props: Props) {
    const [Component, setComponent] = useState(() => loaded);
    const { showBoundary } = useErrorBoundary();
    useEffect(() => {
      if (!Component) fetchCode().then((found) => setComponent(() => found), showBoundary);
    }, [Component, showBoundary]);
    if (Component) return <Component {...props} />;
    return Placeholder ? <Placeholder /> : null;
  };
}
