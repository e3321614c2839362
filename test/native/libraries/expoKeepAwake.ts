export const awakeTags = new Set();

export const activateKeepAwakeAsync = jest.fn(async (tag) => void awakeTags.add(tag));
export const deactivateKeepAwake = async (tag) => void awakeTags.delete(tag);
export const useKeepAwake = () => {};
