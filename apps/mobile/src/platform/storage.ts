import AsyncStorage from '@react-native-async-storage/async-storage';
import { serverUrl } from './server-address';
import { useSession } from './session-state';

const prefixOf = (memberId: string | undefined) => `${serverUrl()} ${memberId}/`;

/** What this device keeps for one account on one server. */
export function storageOf(memberId: string | undefined) {
  const prefix = prefixOf(memberId);
  const isSignedIn = () =>
    memberId !== undefined && prefixOf(useSession.getState().me?.id) === prefix;
  const keysUnder = async (folder: string) =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix + folder));

  return {
    isSignedIn,
    getItem: (name: string) => AsyncStorage.getItem(prefix + name),
    /** Does nothing once the member has left, so that a late save cannot outlive the wipe. */
    async setItem(name: string, value: string): Promise<void> {
      if (isSignedIn()) await AsyncStorage.setItem(prefix + name, value);
    },
    removeItem: (name: string) => AsyncStorage.removeItem(prefix + name),
    async valuesUnder(folder: string): Promise<string[]> {
      const values = await Promise.all(
        (await keysUnder(folder)).map((key) => AsyncStorage.getItem(key)),
      );
      return values.filter((value) => value !== null);
    },
    async wipe(): Promise<void> {
      await Promise.all((await keysUnder('')).map((key) => AsyncStorage.removeItem(key)));
    },
  };
}

export type AccountStorage = ReturnType<typeof storageOf>;

/** The first release knew one server, and left it out of its keys. */
export async function upgradeStorage(): Promise<void> {
  for (const key of await AsyncStorage.getAllKeys()) {
    const [, memberId, name] = /^(\w+)\/(cache|draft|filters)$/.exec(key) ?? [];
    const value = name && (await AsyncStorage.getItem(key));
    if (!value) continue;
    // The cache may fill most of the device's allowance, so it makes room for its copy first.
    if (name === 'cache') await AsyncStorage.removeItem(key);
    await AsyncStorage.setItem(prefixOf(memberId) + name, value);
    await AsyncStorage.removeItem(key);
  }
}
