import { createApiClient, type ApiClient, type SessionEnd } from '@tenon/api-client';
import { tokensSchema, userSchema, type SignedIn, type Tokens, type User } from '@tenon/domain';
import { Mutex } from 'async-mutex';
import type { DeviceStorage } from '../infrastructure/storage';
import { accountClosed, storeUnreadable } from '../redux/session';
import { createAppStore, type AppStore } from '../redux/store';
import { loadAccount, type Account } from './account';
import { folder, parseStored } from './folder';
import { FormerAccounts } from './formerAccounts';
import { openInstall } from './install';

const tokensKey = 'tenon.tokens';
const userKey = 'user';

/** The phone app without its screens: who is signed in, what they have stored, and its sync. */
export class Engine {
  readonly store: AppStore = createAppStore();
  readonly api: ApiClient;
  account: Account | null = null;
  private readonly device: DeviceStorage;
  private readonly formerAccounts: FormerAccounts;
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
      readTokens: () => this.readTokens(),
      writeTokens: (tokens) => secrets.setItem(tokensKey, JSON.stringify(tokens)),
      // If the storage fails here, the next request at the next start ends the session again.
      onSessionEnd: (reason) => void this.endSession(reason).catch(() => undefined),
    });
    this.formerAccounts = new FormerAccounts(this.device, this.api);
  }

  /** Opens the stored account, without waiting for the network. If the storage fails, nothing is touched and it can be called again. */
  open(): Promise<void> {
    return this.turn.runExclusive(async () => {
      if (this.account) return;
      void this.formerAccounts.wipeDeleted().catch(() => undefined);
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
      this.api.abandonCalls();
      await this.closeAccount(null, 'keep');
      // In this order, no interruption can leave one user's queue with another's tokens.
      await this.device.storage.removeItem(userKey);
      await this.device.secrets.setItem(tokensKey, JSON.stringify(tokens));
      await this.device.storage.setItem(userKey, JSON.stringify(user));
      await this.formerAccounts.forget(user.id);
      await this.openAccount(user);
    });
  }

  /** Signs out and drops the unsent work, of which the screen warns first. It does not wait for the network. */
  signOut(): Promise<void> {
    return this.turn.runExclusive(async () => {
      const tokens = await this.readTokens().catch(() => null);
      await this.closeAccount(null, 'drop');
      if (!tokens) return;
      const request = { method: 'POST', url: '/auth/logout', data: { refreshToken: tokens.refreshToken } };
      void this.api.callAnonymously(request).catch(() => undefined);
    });
  }

  private async readTokens(): Promise<Tokens | null> {
    return tokensSchema.safeParse(parseStored(await this.device.secrets.getItem(tokensKey))).data ?? null;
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
    await account.show();
  }

  private endSession(reason: SessionEnd): Promise<void> {
    const { session } = this.store.getState();
    return this.turn.runExclusive(async () => {
      if (session.status !== 'signedIn' || session !== this.store.getState().session) return;
      if (reason === 'user_deleted') return this.closeAccount(reason, 'drop');
      const tokens = await this.readTokens();
      // A full disk must not keep anyone signed in.
      if (tokens) await this.formerAccounts.remember(session.user.id, tokens).catch(() => undefined);
      await this.closeAccount(reason, 'keep');
    });
  }

  private async closeAccount(reason: SessionEnd | null, unsentWork: 'keep' | 'drop'): Promise<void> {
    if (!this.account) return;
    this.api.abandonCalls();
    try {
      await this.account.close(unsentWork);
      await this.device.storage.removeItem(userKey);
      await this.device.secrets.removeItem(tokensKey);
    } finally {
      this.store.dispatch(accountClosed(reason));
      this.account = null;
    }
  }
}
