/** Merely naming localStorage throws where site data is blocked, so it is named only on use. */
export const browserStorage: Pick<Storage, 'getItem' | 'setItem' | 'removeItem'> = {
  removeItem: (key) => localStorage.removeItem(key),
  getItem: (key) => localStorage.getItem(key),
  setItem: (key, value) => localStorage.setItem(key, value),
};
