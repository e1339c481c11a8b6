import type { ShareFailure } from '../shared-revision';
import { renderFrame, renderIcon, type IconName } from './frame';

export interface Notice {
  statusCode: number;
  icon: IconName;
  heading: string;
  text: string;
}

/** No notice names the procedure or the team, because its reader has no right to them. */
export const NOTICES: Record<ShareFailure | 'rate_limited' | 'unavailable', Notice> = {
  unknown: {
    statusCode: 404,
    icon: 'brokenLink',
    heading: 'This link does not work',
    text: 'Check that you copied all of it, or ask the person who sent it for a new one.',
  },
  expired: {
    statusCode: 410,
    icon: 'clock',
    heading: 'This link has expired',
    text: 'Ask the person who sent it for a new one. A copy that you saved earlier may be out of date.',
  },
  revoked: {
    statusCode: 410,
    icon: 'brokenLink',
    heading: 'This link was turned off',
    text: 'Ask the person who sent it for a new one. A copy that you saved earlier may be out of date.',
  },
  deleted: {
    statusCode: 410,
    icon: 'alert',
    heading: 'This procedure was deleted',
    text: 'Do not work from a saved or printed copy. Ask the person who sent the link which procedure to use.',
  },
  photo_missing: {
    statusCode: 404,
    icon: 'alert',
    heading: 'A photo is missing',
    text: 'This file cannot be made without it. Ask the person who sent the link for a copy from the app.',
  },
  rate_limited: {
    statusCode: 429,
    icon: 'clock',
    heading: 'Too many downloads',
    text: 'Try again in 10 minutes. You can still go back and read or print the procedure.',
  },
  unavailable: {
    statusCode: 503,
    icon: 'alert',
    heading: 'This page is unavailable right now',
    text: 'Reload it in a few minutes.',
  },
};

export function renderNoticePage({ icon, heading, text }: Notice): string {
  return renderFrame(
    heading,
    `<main class="notice">${renderIcon(icon)}<h1>${heading}</h1><p>${text}</p></main>`,
  );
}
