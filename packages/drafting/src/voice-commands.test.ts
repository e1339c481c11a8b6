import { describe, expect, it } from 'vitest';

import { parseVoiceCommand } from './voice-commands';

describe('parseVoiceCommand', () => {
  it.each([
    ['next question', 'next_question'],
    ['Next question.', 'next_question'],
    ['  NEXT, QUESTION!  ', 'next_question'],
    ['Um, skip.', 'skip'],
    ['Repeat?', 'repeat'],
    ['Go back…', 'go_back'],
    ['Finish.', 'finish'],
    ['Finnish', 'finish'],
  ])('reads %j as %s', (utterance, expectedCommand) => {
    expect(parseVoiceCommand(utterance, 'steps')).toBe(expectedCommand);
  });

  it.each([
    'repeat step two',
    'go back to the panel',
    'finish the weld',
    "don't skip",
    'skip 2',
    'constructor',
    'okay',
    '',
  ])('reads %j as dictation', (utterance) => {
    expect(parseVoiceCommand(utterance, 'steps')).toBeNull();
  });

  it('starts a new step on a bare "next" in the steps question', () => {
    expect(parseVoiceCommand('Next.', 'steps')).toBe('next_step');
  });

  it('advances on a bare "next" in any other question', () => {
    expect(parseVoiceCommand('Next.', 'verification')).toBe('next_question');
  });
});
