import { z } from 'zod';

export const SERVER_INFO_PATH = '/preview/server.json';
export const ONEDRIVE_REDIRECT_PATH = '/preview/onedrive-auth';

const serverInfoSchema = z.object({
  serverUrl: z.url(),
  inboxUrl: z.url(),
  /** The fake sign-in and Graph server. */
  microsoft: z.object({ clientId: z.string(), authorityUrl: z.url(), graphUrl: z.url() }),
  /** Why the server did not start and how to fix that, or null when it started. */
  startFailure: z.string().nullable(),
});

/** The servers that belong to a preview. They are read at run time, so that no bundle contains a port. */
export type ServerInfo = z.infer<typeof serverInfoSchema>;

export async function fetchServerInfo(previewUrl: string): Promise<ServerInfo> {
  const response = await fetch(new URL(SERVER_INFO_PATH, previewUrl));
  return serverInfoSchema.parse(await response.json());
}
