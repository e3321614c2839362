import type { SaxesTagPlain } from 'saxes';

const GPX_NAMESPACE = /topografix\.com\/GPX\/1\/[01]\/?$/i;

/**
 * Returns a function that gives a GPX element's local name, or null for an element of another
 * namespace. The XML library's own namespace mode is slower, and rejects the undeclared prefixes
 * that some programs use in their extensions.
 */
export function createNameResolver(root: SaxesTagPlain) {
  const rootPrefix = root.name.slice(0, Math.max(0, root.name.indexOf(':')));
  const rootNamespace = root.attributes[rootPrefix ? `xmlns:${rootPrefix}` : 'xmlns'];
  const gpxPrefixes = new Set([rootPrefix]);
  const isGpxNamespace = (uri: string) => uri === rootNamespace || GPX_NAMESPACE.test(uri);

  return ({ name, attributes }: SaxesTagPlain): string | null => {
    const colonIndex = name.indexOf(':');
    if (colonIndex < 0) return !attributes.xmlns || isGpxNamespace(attributes.xmlns) ? name : null;

    const prefix = name.slice(0, colonIndex);
    const uri = attributes[`xmlns:${prefix}`] ?? root.attributes[`xmlns:${prefix}`];
    if (uri ? !isGpxNamespace(uri) : !gpxPrefixes.has(prefix)) return null;
    gpxPrefixes.add(prefix);
    return name.slice(colonIndex + 1);
  };
}
