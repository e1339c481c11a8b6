import { z } from 'zod';

export const SERVER_INFO_PATH = '/preview/server.json';

const serverInfoSchema = z.object({
  serverUrl: z.url(),
  inboxUrl: z.url(),
  /** Why the server did not start and how to fix that, or null when it started. */
  startFailure: z.string().nullable(),
});

/** The team server that belongs to a preview. It is read at run time, so that no bundle contains a port. */
export type ServerInfo = z.infer<typeof serverInfoSchema>;

export async function fetchServerInfo(previewUrl: string): Promise<ServerInfo> {
  const response = await fetch(new URL(SERVER_INFO_PATH, previewUrl));
  return serverInfoSchema.parse(await response.json());
}
