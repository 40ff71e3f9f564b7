import { checkAgreement, checkHistory, checkHoldings, checkPromise, checkReplies } from './checks';
import * as events from './events';
import { readServerCopy } from './serverCopy';
import * as user from './userActions';
import { createWorld, signInOn } from './world';

const stepsPerRun = 50;

const actions = [
  [18, user.type],
  [2, user.clear],
  [3, user.takePhoto],
  [12, user.submit],
  [25, user.review],
  [3, user.rate],
  [3, user.sendMessage],
  [10, user.settleRejection],
  [30, events.sync],
  [3, events.restart],
  [1, events.damageKey],
  [1, events.changeHands],
  [1, events.overtakeSlowCommit],
  [3, events.changePairing],
  [1, events.withdraw],
  [0.5, events.distribute],
  [1.5, events.backUpOrRestore],
].map(([weight, value]) => ({ weight, value }));

/** Plays one seed: random steps, then a healed network, then the checks. */
export async function runOnce(server, seed) {
  const world = await createWorld(server, seed);
  const problems = [];
  try {
    while (world.steps.length < stepsPerRun) await takeStep(world, problems);
    await healAndCheck(world, problems);
  } catch (error) {
    problems.push(['diverged', `the run stopped: ${error.stack}`]);
  }
  return { seed, steps: world.steps, problems };
}

async function takeStep(world, problems) {
  const phone = world.random.helpers.arrayElement(world.phones);
  const who = `${phone.name} (${phone.person.role})`;
  const step = await world.random.helpers.weightedArrayElement(actions)(world, phone);
  if (!step) return;
  world.steps.push(`${who} ${step}`);
  problems.push(...checkReplies(world, phone));
  if (!phone.running || phone.state.session.status === 'unreadable') await phone.launch();
  if (!phone.engine.account) await signInOn(phone, phone.person.user, world);
}

/** Visits every account on every phone, since one that was forced out has left its queue there. */
async function* everyAccount(world) {
  for (const phone of world.phones) {
    for (const account of new Set([phone.person.user, ...phone.users])) {
      if (account !== phone.person.user) await signInOn(phone, account, world);
      yield phone;
    }
  }
}

async function healAndCheck(world, problems) {
  for await (const phone of everyAccount(world)) {
    // A rejected change goes again at each sync, until it is accepted or waits for its user.
    for (let before; phone.queue.length > 0 && phone.queue !== before; await phone.sync())
      before = phone.queue;
    problems.push(...checkReplies(world, phone));
  }

  const server = await readServerCopy(world);
  const stillOnPhones = new Set();
  for await (const phone of everyAccount(world)) {
    await phone.sync();
    // The checks then see what is stored, and not merely what is in memory.
    await phone.launch();
    problems.push(
      ...checkReplies(world, phone),
      ...checkAgreement(world, server, phone),
      ...checkHoldings(world, phone),
    );
    for (const entry of world.journal.foundIn(phone.state.outbox)) stillOnPhones.add(entry);
  }
  problems.push(...checkPromise(world, server, stillOnPhones), ...checkHistory(world, server));
}
