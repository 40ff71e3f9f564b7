import { failureCodeOf, type ApiClient } from '@tenon/api-client';
import type { Tokens } from '@tenon/domain';
import type { DeviceStorage, KeyValueStore } from '../infrastructure/storage';
import { wipeAccount } from './account';
import { folder } from './folder';

const tokenKey = (userId: string): string => `tenon.former.${userId}`;

/**
 * The accounts that were forced out, whose unsent work waits here for their return.
 * Each one's last refresh token is kept for a single purpose: to learn that the account has been deleted.
 */
export class FormerAccounts {
  private readonly list: KeyValueStore;

  constructor(
    private readonly device: DeviceStorage,
    private readonly api: ApiClient,
  ) {
    this.list = folder(device.storage, 'former');
  }

  async remember(userId: string, { refreshToken }: Tokens): Promise<void> {
    await this.device.secrets.setItem(tokenKey(userId), refreshToken);
    await this.list.setItem(userId, 'kept');
  }

  async forget(userId: string): Promise<void> {
    await this.list.removeItem(userId);
    await this.device.secrets.removeItem(tokenKey(userId));
  }

  async wipeDeleted(): Promise<void> {
    for (const userId of await this.list.getAllKeys()) {
      const data = { refreshToken: await this.device.secrets.getItem(tokenKey(userId)) };
      const refusal = await this.api
        .callAnonymously({ method: 'POST', url: '/auth/refresh', data })
        .then(() => null, failureCodeOf);
      if (refusal !== 'user_deleted') continue;
      await wipeAccount(userId, this.device);
      await this.forget(userId);
    }
  }
}
