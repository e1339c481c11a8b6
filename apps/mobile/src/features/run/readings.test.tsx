import { press, screen } from '../../../../../test/support/render-app';
import { DRAIN_STEP, enterReading, openRun } from '../../../../../test/support/runs';

describe('a reading', () => {
  it('passes with a decimal comma', async () => {
    await openRun([DRAIN_STEP]);

    await enterReading(/^Sump level/, '40,5');

    expect(await screen.findByText(/^Passed · 40\.5 mm/)).toBeOnTheScreen();
  });

  it('stores nothing for text that is not a number, and says so', async () => {
    const { getRun } = await openRun([DRAIN_STEP]);

    await enterReading(/^Sump level/, '4o');

    expect(screen.getByText(/^Enter a number/)).toBeOnTheScreen();
    expect((await getRun()).answers).toEqual({});
  });

  it.each([
    [/^1 mm/, 'passed'],
    [/^1000 mm/, 'failed'],
  ])('asks what 1,000 means, and records %s as %s', async (choiceName, expectedResult) => {
    const { getRun } = await openRun([DRAIN_STEP]);
    await enterReading(/^Sump level/, '1,000');

    await press(choiceName);

    expect((await getRun()).answers.level).toMatchObject({
      result: expectedResult,
      reading: { text: '1,000' },
    });
  });

  it('offers no "Passed" without a value', async () => {
    await openRun([DRAIN_STEP]);

    await press('Other answers for Sump level');

    expect(screen.getByRole('radio', { name: /^Failed/ })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Passed' })).toBeNull();
  });
});
