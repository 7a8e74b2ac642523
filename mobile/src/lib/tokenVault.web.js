// A browser has no secure store.
export const tokenVault = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, token) => localStorage.setItem(key, token),
  clear: async (key) => localStorage.removeItem(key),
};
