import type { KeyValueStorage, SecureStorage } from '../../src/services/storage';

const MAX_READABLE_BYTE_COUNT = 2_000_000;

/** Storage in memory. Like Android's, it cannot read back a value above 2 MB. */
export class FakeStorage implements KeyValueStorage, SecureStorage {
  readonly values = new Map<string, string>();
  readonly unreadableKeys = new Set<string>();
  isFull = false;

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    return Object.fromEntries(keys.map(key => [key, this.readValue(key)]));
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    if (this.isFull) {
      throw new Error('database or disk is full');
    }
    for (const [key, value] of Object.entries(entries)) {
      this.values.set(key, value);
      this.unreadableKeys.delete(key);
    }
  }

  async removeMany(keys: string[]): Promise<void> {
    keys.forEach(key => this.values.delete(key));
  }

  async getItem(key: string): Promise<string | null> {
    return this.readValue(key);
  }

  setItem(key: string, value: string): Promise<void> {
    return this.setMany({ [key]: value });
  }

  removeItem(key: string): Promise<void> {
    return this.removeMany([key]);
  }

  private readValue(key: string): string | null {
    const value = this.values.get(key) ?? null;
    if (
      this.unreadableKeys.has(key) ||
      new TextEncoder().encode(value ?? '').length > MAX_READABLE_BYTE_COUNT
    ) {
      throw new Error(`the value of ${key} is unreadable`);
    }
    return value;
  }
}
