import AsyncStorage from '@react-native-async-storage/async-storage';

let ownerId: string | null = null;

const getKeyPrefix = (userId: string) => `member/${userId}/`;

/** AsyncStorage scoped to the signed-in user. With no owner it is empty and discards writes. */
export const memberStorage = {
  async getItem(name: string): Promise<string | null> {
    return ownerId ? AsyncStorage.getItem(getKeyPrefix(ownerId) + name) : null;
  },
  async setItem(name: string, value: string): Promise<void> {
    if (ownerId) await AsyncStorage.setItem(getKeyPrefix(ownerId) + name, value);
  },
  async removeItem(name: string): Promise<void> {
    if (ownerId) await AsyncStorage.removeItem(getKeyPrefix(ownerId) + name);
  },
};

export function getStorageOwner(): string | null {
  return ownerId;
}

export function setStorageOwner(userId: string | null): void {
  ownerId = userId;
}

export async function wipeMemberStorage(userId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(getKeyPrefix(userId))));
}
