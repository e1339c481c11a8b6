import { expect, it } from 'vitest';

import { parseConfig } from '../config';

it.each([
  ['WHISPER_URL', 'speech.example.com:8178'],
  ['WHISPER_URL', 'http://sop:secret@speech.example.com'],
  ['LANGUAGE_MODEL_URL', 'ftp://model.example.com'],
  ['LANGUAGE_MODEL_API_KEY', 'two\nlines'],
  ['AI_CONCURRENCY', '-3'],
])('rejects the %s %j without printing it', (name, value) => {
  const parseInvalidConfig = () => parseConfig({ [name]: value });

  expect(parseInvalidConfig).toThrow(`${name}: `);
  expect(parseInvalidConfig).not.toThrow(value);
});

it('requires the name of the model with its address', () => {
  expect(() => parseConfig({ LANGUAGE_MODEL_URL: 'http://model.example.com/v1' })).toThrow(
    'LANGUAGE_MODEL_NAME: not set',
  );
});
