import { Semaphore } from 'async-mutex';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, type RateLimiterRes } from 'rate-limiter-flexible';
import type { Db } from '../db/connect';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { keyedHash } from './secrets';

const windowSeconds = 15 * 60;

/** Right guesses are not counted, so a whole class can share one address. */
const allowances = {
  password: { account: 10, network: 100 },
  code: { account: 10, network: 100 },
  mail: { account: 3, network: 100 },
};
type Kind = keyof typeof allowances;

/** As many as Node has threads to hash with. */
const guessesAtOnce = 4;

/** Which account is tried, whether it exists or not, and from where. */
export interface Attempt {
  email: string;
  ip: string;
}

export interface Throttle {
  /** Runs a check that gives nothing for a wrong guess, and refuses that with `invalid_credentials`. */
  guess<Found>(
    kind: 'password' | 'code',
    attempt: Attempt,
    check: () => Promise<Found | undefined>,
  ): Promise<Found>;
  countMail(attempt: Attempt): Promise<void>;
}

/** One IPv6 subscriber holds a whole /64. */
function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

function tooMany({ msBeforeNext }: RateLimiterRes): Refusal {
  const seconds = Math.max(1, Math.ceil(msBeforeNext / 1_000));
  return new Refusal(
    'too_many_attempts',
    `Too many attempts. Try again in ${Math.ceil(seconds / 60)} min.`,
    seconds,
  );
}

/** Counts in PostgreSQL, so that all server processes share the counts, under keys that name nobody. */
export function createThrottle({ pool, settings }: Services): Throttle {
  const counters = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'throttles',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: '',
    points: 1,
    duration: windowSeconds,
  });
  // A guess is counted before it is checked, so that a burst cannot outrun the count. Taking turns
  // keeps a burst of right ones from filling the allowance before they are given back.
  const turns = new Semaphore(guessesAtOnce);

  function keysOf(kind: Kind, { email, ip }: Attempt): { account: string; network: string } {
    const keyOf = (subject: string): string => `${keyedHash(settings, 'throttle', subject)}:${kind}`;
    return { account: keyOf(email), network: keyOf(networkOf(ip)) };
  }

  /** Gives the refusal that is due once the allowance is spent. */
  async function count(key: string, allowance: number): Promise<Refusal | undefined> {
    const counted = await counters.penalty(key);
    return counted.consumedPoints > allowance ? tooMany(counted) : undefined;
  }

  async function countOrRefuse(key: string, allowance: number): Promise<void> {
    const refusal = await count(key, allowance);
    if (refusal) throw refusal;
  }

  return {
    guess: (kind, attempt, check) =>
      turns.runExclusive(async () => {
        const { account, network } = keysOf(kind, attempt);
        await countOrRefuse(network, allowances[kind].network);
        const locked = await count(account, allowances[kind].account);
        // Each network keeps one try at a locked account's code: nothing to a guesser, but the owner's way in.
        const lastTry = `${account}:${network}`;
        if (locked && (kind === 'password' || (await count(lastTry, 1)))) throw locked;

        const found = await check();
        if (!found)
          throw locked ?? new Refusal('invalid_credentials', `The e-mail address or the ${kind} is wrong.`);
        const counted = locked ? [network, account, lastTry] : [network, account];
        await Promise.all(counted.map((key) => counters.reward(key)));
        return found;
      }),

    async countMail(attempt) {
      const { account, network } = keysOf('mail', attempt);
      await countOrRefuse(network, allowances.mail.network);
      await countOrRefuse(account, allowances.mail.account);
    },
  };
}

export async function clearThrottle(settings: Settings, db: Db, email: string): Promise<void> {
  await db
    .deleteFrom('throttles')
    .where('key', '^@', keyedHash(settings, 'throttle', email))
    .execute();
}
