import { createApiClient, type ApiClient, type SessionEnd } from '@tenon/api-client';
import { tokensSchema, userSchema, type SignedIn, type User } from '@tenon/domain';
import { Mutex } from 'async-mutex';
import type { DeviceStorage } from '../infrastructure/storage';
import { accountClosed, storeUnreadable } from '../redux/session';
import { createAppStore, type AppStore } from '../redux/store';
import { loadAccount, type Account } from './account';
import { folder, parseStored } from './folder';
import { openInstall } from './install';

const tokensKey = 'tenon.tokens';
const userKey = 'user';

/** The phone app without its screens: who is signed in, what they have stored, and its sync. */
export class Engine {
  readonly store: AppStore = createAppStore();
  readonly api: ApiClient;
  account: Account | null = null;
  private readonly device: DeviceStorage;
  private readonly turn = new Mutex();

  constructor(
    apiUrl: string,
    device: DeviceStorage,
    private readonly now: () => Date = () => new Date(),
  ) {
    const { secrets } = device;
    this.device = { ...device, storage: folder(device.storage, 'tenon') };
    this.api = createApiClient({
      baseUrl: apiUrl,
      readTokens: async () =>
        tokensSchema.safeParse(parseStored(await secrets.getItem(tokensKey))).data ?? null,
      writeTokens: (tokens) => secrets.setItem(tokensKey, JSON.stringify(tokens)),
      // If the storage fails here, the next request at the next start ends the session again.
      onSessionEnd: (reason) => void this.endSession(reason).catch(() => undefined),
    });
  }

  /** Opens the stored account, without the network. If the storage fails, nothing is touched and it can be called again. */
  open(): Promise<void> {
    return this.turn.runExclusive(async () => {
      try {
        const user = userSchema.safeParse(parseStored(await this.device.storage.getItem(userKey))).data;
        if (user) return await this.openAccount(user);
        // The iOS keychain outlives an uninstall.
        await this.device.secrets.removeItem(tokensKey);
        this.store.dispatch(accountClosed(null));
      } catch {
        this.store.dispatch(storeUnreadable());
      }
    });
  }

  /** Takes the reply of a sign-in, a redeemed invitation or a password reset. */
  signIn({ user, ...tokens }: SignedIn): Promise<void> {
    return this.turn.runExclusive(async () => {
      // In this order, no interruption can leave one user's queue with another's tokens.
      await this.device.storage.removeItem(userKey);
      await this.device.secrets.setItem(tokensKey, JSON.stringify(tokens));
      await this.device.storage.setItem(userKey, JSON.stringify(user));
      await this.openAccount(user);
    });
  }

  /** Signs out on this phone, and drops its unsent work. The screen warns first. */
  signOut(): Promise<void> {
    return this.endSession(null);
  }

  private async openAccount(user: User): Promise<void> {
    const { device, api, store, now } = this;
    const account = await loadAccount(user, {
      ...device,
      api,
      store,
      now,
      deviceId: await openInstall(device),
    });
    this.account = account;
    account.show();
  }

  private endSession(reason: SessionEnd | null): Promise<void> {
    return this.turn.runExclusive(async () => {
      if (!this.account) return;
      try {
        await this.account.close(reason === null || reason === 'user_deleted' ? 'drop' : 'keep');
        await this.device.storage.removeItem(userKey);
        await this.device.secrets.removeItem(tokensKey);
      } finally {
        this.store.dispatch(accountClosed(reason));
        this.account = null;
      }
    });
  }
}
