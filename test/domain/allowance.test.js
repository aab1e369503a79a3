import {
  canStartRecording,
  chargeAllowance,
  getRemainingFreeSec,
} from 'afterword-functions/domain/allowance';
import fc from 'fast-check';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

/** Charges `[sessionIndex, addedSec]` pairs in order, skipping those that are refused. */
function applyCharges(charges) {
  let usage = { freeSecondsUsed: 0 };
  const sessionSecs = [0, 0, 0, 0];
  for (const [sessionIndex, addedSec] of charges) {
    const sessionFreeSec = sessionSecs[sessionIndex];
    const nextUsage = chargeAllowance({ ...usage, sessionFreeSec, addedSec });
    if (nextUsage === null) continue;
    usage = nextUsage;
    sessionSecs[sessionIndex] += addedSec;
  }
  return { totalSec: usage.freeSecondsUsed, sessionSecs };
}

test('audio that is not uploaded reduces the remaining time', () => {
  expect(getRemainingFreeSec({ freeSecondsUsed: 3_000, pendingSec: 1_200 })).toBe(3_000);
});

test('the remaining time is never negative', () => {
  expect(getRemainingFreeSec({ freeSecondsUsed: 9_000 })).toBe(0);
});

test.each([
  ['free', 7_199, 0, true],
  ['free', 7_200, 0, false],
  ['free', 7_000, 200, false],
  ['plus', 18_000, 0, true],
])(
  'on %s with %i s used and %i s pending, canStartRecording is %s',
  (plan, freeSecondsUsed, pendingSec, expected) => {
    expect(canStartRecording({ plan, freeSecondsUsed, pendingSec })).toBe(expected);
  },
);

test('a late chunk of an earlier session is covered after the last one passed the allowance', () => {
  const charges = [
    [0, 7_000],
    [1, 3_000],
    [0, 60],
  ];

  expect(applyCharges(charges).totalSec).toBe(10_060);
});

test('a three-hour session that starts at 7,199 s is covered', () => {
  expect(
    applyCharges([
      [0, 7_199],
      [1, 60],
      [1, 10_740],
    ]).totalSec,
  ).toBe(17_999);
});

test('no order of charges gives more than recording one session after another', () => {
  const chargeArbitrary = fc.tuple(fc.nat(3), fc.integer({ min: 1, max: 2_000 }));
  const property = fc.property(
    fc.array(chargeArbitrary, { minLength: 40, maxLength: 80 }),
    (charges) => {
      const { totalSec, sessionSecs } = applyCharges(charges);
      return totalSec <= 18_000 && totalSec - Math.max(...sessionSecs) < 7_200;
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});
