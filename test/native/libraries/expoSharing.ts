export const shareAsync = jest.fn(async (url) => {
  if (!url.startsWith('file://')) throw new Error('Only local file URLs are supported');
});
