import AsyncStorage from '@react-native-async-storage/async-storage';

export interface Stored<Value> {
  read(): Promise<Value | undefined>;
  write(value: Value | undefined): Promise<void>;
}

export function stored<Value>(name: string): Stored<Value> {
  return {
    async read() {
      const text = await AsyncStorage.getItem(name);
      return text ? JSON.parse(text) : undefined;
    },
    write: (value) =>
      value === undefined ? AsyncStorage.removeItem(name) : AsyncStorage.setItem(name, JSON.stringify(value)),
  };
}

/** A value that belongs to one account. It outlasts an expired sign-in, but not signing out. */
export function storedFor<Value>(userId: string, name: string): Stored<Value> {
  return stored(`${userId}/${name}`);
}

export async function namesStoredFor(userId: string): Promise<string[]> {
  const prefix = `${userId}/`;
  return (await AsyncStorage.getAllKeys())
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length));
}
