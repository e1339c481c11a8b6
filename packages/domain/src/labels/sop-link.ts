import { z } from 'zod';

import { idSchema } from '../content/schema';

/** The scheme is the one in app.json, and the path is the route `/scan/[sopId]`. */
const LINK_PREFIX = 'sopbuilder://scan/';
/** Enough to tell apart the revisions of one SOP, and short enough for a coarse QR code. */
const HASH_PREFIX_LENGTH = 8;

export const MAX_LABEL_COUNT = 500;

/** The revision that a page was printed from. */
export interface PrintedCopy {
  revisionNumber: number;
  /** The start of the approval's content hash. Null for a draft, whose text may change before it is approved. */
  hashPrefix: string | null;
}

/** What a QR code says. Printed codes outlive app versions, so the link's format must stay readable. */
export interface SopLink {
  sopId: string;
  /** Null on a label, which always leads to the current revision. */
  copy: PrintedCopy | null;
}

const linkParamsSchema = z
  .object({
    sopId: idSchema,
    rev: z
      .string()
      .regex(/^[1-9]\d{0,5}$/)
      .optional(),
    hash: z
      .string()
      .length(HASH_PREFIX_LENGTH)
      .regex(/^[0-9a-f]+$/)
      .optional(),
  })
  .refine(({ rev, hash }) => rev !== undefined || hash === undefined);

export function createPrintedCopy(
  revisionNumber: number,
  approval: { contentHash: string } | null,
): PrintedCopy {
  return { revisionNumber, hashPrefix: approval?.contentHash.slice(0, HASH_PREFIX_LENGTH) ?? null };
}

/** Returns the link's query parameters. */
export function createSopLinkParams({ copy }: SopLink): Record<string, string> {
  if (!copy) return {};
  return { rev: String(copy.revisionNumber), ...(copy.hashPrefix !== null && { hash: copy.hashPrefix }) };
}

/** Returns text such as "sopbuilder://scan/<sopId>?rev=3&hash=0123abcd". */
export function formatSopLink(link: SopLink): string {
  const query = new URLSearchParams(createSopLinkParams(link)).toString();
  return `${LINK_PREFIX}${link.sopId}${query && `?${query}`}`;
}

export function parseSopLinkParams(params: unknown): SopLink | null {
  const { data } = linkParamsSchema.safeParse(params);
  if (!data) return null;
  const { sopId, rev, hash = null } = data;
  return { sopId, copy: rev === undefined ? null : { revisionNumber: Number(rev), hashPrefix: hash } };
}

/** Returns null unless `text` is one of this app's links to an SOP. */
export function parseSopLink(text: string): SopLink | null {
  if (!text.startsWith(LINK_PREFIX)) return null;
  const [sopId, query = ''] = text.slice(LINK_PREFIX.length).split('?');
  return parseSopLinkParams({ ...Object.fromEntries(new URLSearchParams(query)), sopId });
}
