import AsyncStorage from "@react-native-async-storage/async-storage";

// Raising this needs a migration for what people have stored: see docs/architecture.md.
export const STORAGE_VERSION = 1;

/** A stored record, or null when it is missing or damaged. */
export async function readRecord(key) {
  try {
    return JSON.parse(await AsyncStorage.getItem(key));
  } catch {
    return null;
  }
}

/** Says whether the records were stored. A full disk costs the next start its cache, no more. */
export async function writeRecords(records) {
  try {
    await AsyncStorage.multiSet(
      Object.entries(records).map(([key, value]) => [key, JSON.stringify(value)]),
    );
    return true;
  } catch {
    return false;
  }
}

export async function removeRecords(isDoomed) {
  await AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter(isDoomed));
}

/** Options for zustand's persist: keeps a schema's fields, and ignores a copy that fails it. */
export function persistedAs(name, schema) {
  const fields = Object.keys(schema.shape);
  return {
    name,
    version: STORAGE_VERSION,
    skipHydration: true,
    storage: { getItem: readRecord, setItem: (key, value) => writeRecords({ [key]: value }) },
    partialize: (state) => Object.fromEntries(fields.map((field) => [field, state[field]])),
    merge: (stored, state) => ({ ...state, ...schema.safeParse(stored).data }),
  };
}
