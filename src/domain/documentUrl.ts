/** Whether `url` is a file sent by "Open with", as opposed to a link to one of the app's screens. */
export const isDocumentUrl = (url: string): boolean => /^(content|file):\/\//.test(url);
