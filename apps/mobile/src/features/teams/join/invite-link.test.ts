import appConfig from '../../../../app.json';
import { formatInviteLink, parseInviteLink } from './invite-link';

const INVITE = {
  server: 'https://sop.example.com:8443/plant',
  code: 'K7MQ2-XW9RD',
  role: 'approver',
} as const;

it('parses the link that it formats', () => {
  expect(parseInviteLink(formatInviteLink(INVITE))).toEqual(INVITE);
});

it('uses the URL scheme of the app', () => {
  expect(formatInviteLink(INVITE).split(':')[0]).toBe(appConfig.expo.scheme);
});

it.each([
  ['the owner role', { role: 'owner' }],
  ['a server address with a user name', { server: 'https://sop.example.com@other.example.com' }],
  ['an empty code', { code: '' }],
])('rejects a link with %s', (_case, changes) => {
  expect(parseInviteLink(formatInviteLink({ ...INVITE, ...changes }))).toBeNull();
});
