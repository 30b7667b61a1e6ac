// School computers are shared, so nothing outlives the tab.
export const deviceStorage = {
  getItem: async (key: string): Promise<string | null> =>
    sessionStorage.getItem(key),
  setItem: async (key: string, value: string): Promise<void> =>
    sessionStorage.setItem(key, value),
  removeItem: async (key: string): Promise<void> =>
    sessionStorage.removeItem(key),
  clear: async (): Promise<void> => sessionStorage.clear(),
};
