const FILE_SCHEME = 'file://';

export const isFileUri = (uri: string): boolean => uri.startsWith(FILE_SCHEME);

export const toFileUri = (path: string): string =>
  FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');

/**
 * react-native-fs removes the scheme of a file URI, but does not percent-decode it. It takes a content
 * URI or a path as it is.
 */
export const toPath = (uri: string): string =>
  isFileUri(uri) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
