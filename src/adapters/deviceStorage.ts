import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import EncryptedStorage from 'react-native-encrypted-storage';
import type { KeyValueStorage, SecureStorage } from '../services/storage';

export const deviceKeyValueStorage: KeyValueStorage = createAsyncStorage('homeroam');

export const deviceSecureStorage: SecureStorage = {
  // iOS resolves undefined for an absent key.
  getItem: async key => (await EncryptedStorage.getItem(key)) ?? null,
  setItem: (key, value) => EncryptedStorage.setItem(key, value),
  async removeItem(key) {
    // iOS rejects the removal of an absent key.
    if (await EncryptedStorage.getItem(key)) {
      await EncryptedStorage.removeItem(key);
    }
  },
};
