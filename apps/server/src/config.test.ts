import { expect, it } from 'vitest';

import { parseConfig } from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://sop:password@localhost/sop',
  SMTP_URL: 'smtps://sop:password@localhost',
  MAIL_FROM: 'sop@example.com',
  SIGNING_SECRET: 's'.repeat(32),
  MEDIA_DIRECTORY: '/var/lib/sop-builder/media',
};

it.each(Object.keys(ENVIRONMENT))('has no default for %s', (name) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: '' })).toThrow(`${name}: not set`);
});

it.each([
  ['DATABASE_URL', 'mysql://sop:password@localhost/sop'],
  ['SMTP_URL', 'https://sop:password@localhost'],
  ['SIGNING_SECRET', 'too-short-secret'],
  ['MEDIA_DIRECTORY', 'relative/media'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['TEAM_CREATORS', 'example.com'],
])('rejects an invalid %s without printing it', (name, value) => {
  const parseInvalidConfig = () => parseConfig({ ...ENVIRONMENT, [name]: value });

  expect(parseInvalidConfig).toThrow(`${name}: `);
  expect(parseInvalidConfig).not.toThrow(value);
});

it('listens on loopback and trusts no proxy by default', () => {
  expect(parseConfig(ENVIRONMENT)).toMatchObject({ host: '127.0.0.1', trustedProxies: [] });
});
