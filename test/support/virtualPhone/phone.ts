import { setImmediate as nextTurn } from 'node:timers/promises';
import axios from 'axios';
import { selectActivityView } from '../../../apps/mobile/src/redux/booklets';
import { Engine } from '../../../apps/mobile/src/sync/engine';
import { createMemoryDevice } from '../../../dev/memoryDevice';

const sendOverHttp = axios.getAdapter('http');
const reads = ['getItem', 'getAllKeys', 'uriOf', 'formPartOf'];
const never = () => new Promise(() => undefined);

/**
 * The app's real engine on a phone whose storage and network a test controls. Every read, write and request is
 * an operation, `{ kind, target }`, that goes through `fault(operation, proceed)` while one is set.
 * Its timers are off unless a test starts them, so nothing happens unasked.
 */
export class VirtualPhone {
  fault = undefined;
  clockErrorMs = 0;
  /** Each request that left the phone, with the server's `reply` if it succeeded. */
  requests = [];
  #underWay = new Set();
  #process;

  constructor(url, device = createMemoryDevice()) {
    this.url = url;
    this.device = device;
  }

  static async signedIn(url, person, device) {
    const phone = new VirtualPhone(url, device);
    await phone.launch();
    await phone.signIn(person);
    await phone.sync();
    return phone;
  }

  get state() {
    return this.engine.store.getState();
  }

  get queue() {
    return this.state.outbox.changes;
  }

  get writes() {
    return this.engine.account.writes;
  }

  get running() {
    return this.#process.alive;
  }

  /** All that is on its disk, as text. */
  get disk() {
    return [...this.device.items.values()].join('\n');
  }

  /** An activity as the screen shows it. */
  shown({ id }) {
    return selectActivityView(this.state, id)?.activity;
  }

  /** Ends the app where it stands: no line of it runs past its next operation. */
  kill() {
    this.#process?.end();
  }

  /** Starts the app afresh, from what is stored. */
  launch() {
    this.kill();
    const process = (this.#process = { alive: true });
    process.ended = new Promise((resolve) => {
      process.end = () => resolve((process.alive = false));
    });
    const guarded = (methods) =>
      Object.fromEntries(
        Object.entries(methods).map(([method, run]) => [
          method,
          (target = '', value) => {
            const kind = reads.includes(method) ? 'read' : 'write';
            return this.#operate(process, { kind, method, target, value }, () => run(target, value));
          },
        ]),
      );
    const { storage, secrets, photoFiles, newId } = this.device;
    const device = {
      storage: guarded(storage),
      secrets: guarded(secrets),
      photoFiles: guarded(photoFiles),
      newId,
    };
    this.engine = new Engine(this.url, device, () => new Date(Date.now() + this.clockErrorMs));
    this.engine.api.http.defaults.adapter = (config) =>
      this.#operate(process, { kind: 'request', target: config.url, config }, () => this.#send(config));
    return this.do(() => this.engine.open());
  }

  signIn(person) {
    return this.do(() => this.engine.signIn(person.signedIn));
  }

  async expireAccessToken() {
    const { secrets } = this.device;
    const tokens = JSON.parse(await secrets.getItem('tenon.tokens'));
    await secrets.setItem('tenon.tokens', JSON.stringify({ ...tokens, accessToken: 'expired' }));
  }

  /** Whether it succeeded. */
  sync(fault) {
    return this.do(() => this.engine.account.sync.now(), fault);
  }

  /** Does something, under a fault if one is given, until the app has come to rest. False if it was killed. */
  async do(work, fault = this.fault) {
    const lasting = this.fault;
    this.fault = fault;
    try {
      return await Promise.race([work(), this.#process.ended]);
    } finally {
      do {
        await Promise.allSettled(this.#underWay);
        await nextTurn();
      } while (this.#underWay.size > 0);
      this.fault = lasting;
    }
  }

  async #send(config) {
    const request = { path: config.url };
    this.requests.push(request);
    const response = await sendOverHttp({ ...config, maxRedirects: 0, proxy: false });
    request.reply = response.data;
    return response;
  }

  async #operate(process, operation, run) {
    const proceed = () => {
      if (!process.alive) return never();
      const running = run().finally(() => this.#underWay.delete(running));
      this.#underWay.add(running);
      return running;
    };
    try {
      return await (this.fault && process.alive ? this.fault(operation, proceed, this) : proceed());
    } finally {
      if (!process.alive) await never();
    }
  }
}
