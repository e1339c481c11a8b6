import { TAP_GUARD_MS } from '../../apps/mobile/src/features/run/guarded-button';
import { advanceTime, press, screen } from './render-app';

/** Presses a run's main button, which ignores presses just after its page appears. */
export async function pressAfterGuard(name: string | RegExp) {
  await screen.findByRole('button', { name });
  await advanceTime(TAP_GUARD_MS);
  await press(name);
}
