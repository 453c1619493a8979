const entries = new Map();

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key for SecureStore: ${key}`);
  return key;
}

module.exports = {
  entries,
  getItemAsync: async (key) => entries.get(checked(key)) ?? null,
  setItemAsync: async (key, value) => void entries.set(checked(key), value),
  deleteItemAsync: async (key) => void entries.delete(checked(key)),
};
