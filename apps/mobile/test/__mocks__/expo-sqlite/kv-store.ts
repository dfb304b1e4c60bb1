import { deviceValues } from '../../key-value-stores';

export const Storage = {
  getItem: jest.fn(async (key: string) => deviceValues.get(key) ?? null),
  setItem: jest.fn(async (key: string, value: string) => void deviceValues.set(key, value)),
  removeItem: jest.fn(async (key: string) => void deviceValues.delete(key)),
};
