import { SignInTimer, timerStateSchema } from '../../src/healthcare/signInTimer';

const HOUR_MS = 60 * 60_000;

test('a saved state without an age keeps its latest activity', () => {
  const uptimeMs = 24 * HOUR_MS;
  const signedInAt = Date.now() - HOUR_MS;
  const state = timerStateSchema.parse({
    signedInAt,
    activeAt: Date.now(),
    activeUptime: uptimeMs,
  });

  const timer = new SignInTimer({ getMilliseconds: () => uptimeMs }, signedInAt, state);

  expect([timer.isIdle, timer.isExpired]).toEqual([false, false]);
});
