import type { SecureStorage } from '@/core/device/adapters';

import type { PhoneState } from './phoneState';

export function createFakeSecureStorage({ conditions }: PhoneState): SecureStorage {
  async function openKeystore(): Promise<void> {
    const { secureStorage } = conditions.getState();
    if (secureStorage === 'failing') throw new Error('The fake secure storage is set to fail.');
    if (secureStorage === 'hanging') await new Promise(() => {});
  }

  async function writeItem(key: string, value?: string): Promise<void> {
    await openKeystore();
    conditions.setState(({ secureItems }) => ({ secureItems: { ...secureItems, [key]: value } }));
  }

  return {
    async getItem(key) {
      await openKeystore();
      return conditions.getState().secureItems[key] ?? null;
    },
    setItem: writeItem,
    removeItem: (key) => writeItem(key),
  };
}
