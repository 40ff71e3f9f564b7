import * as faults from '../support/virtualPhone/faults';

const { on, nth, unlessRead } = faults;

const onTheWay = {
  'no network': faults.noNetwork,
  'reply lost': faults.replyLost,
  'sent twice': faults.sentTwice,
  'Wi-Fi login page': faults.loginPage,
  'reply cut': faults.replyCut,
  'first result missing': faults.resultMissing(0),
  'last result missing': faults.resultMissing(-1),
  'token expired': faults.refused('unauthorized'),
  'server error': faults.refused('internal_error'),
  'server busy': faults.refused('unavailable'),
  'too large for a proxy': faults.answered(413, '<h1>413 Request Entity Too Large</h1>'),
};

function onThePhone(random, operations) {
  const ordinal = random.number.int({ min: 1, max: operations });
  return random.helpers.objectEntry({
    [`killed before operation ${ordinal}`]: unlessRead(nth(ordinal, faults.killBefore)),
    [`killed after operation ${ordinal}`]: unlessRead(nth(ordinal, faults.killAfter)),
    [`write ${ordinal} fails`]: on('write', nth(ordinal, faults.diskError)),
    'disk full': faults.diskFull,
  });
}

// Each of these gives `[name, fault]`, or `[]` when all goes well.

export function writingMishap(random) {
  return random.datatype.boolean(0.12) ? onThePhone(random, 3) : [];
}

export function syncMishap(random) {
  if (random.datatype.boolean(0.45)) return [];
  if (random.datatype.boolean(0.4)) return onThePhone(random, 14);
  const [name, fault] = random.helpers.objectEntry(onTheWay);
  const ordinal = random.helpers.arrayElement([1, 1, 1, 2, 3]);
  return [`request ${ordinal}: ${name}`, on('request', nth(ordinal, fault))];
}
