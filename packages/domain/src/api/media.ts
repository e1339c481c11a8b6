export const MAX_MEDIA_BYTE_COUNT = 10 * 1024 * 1024;

/** The path of PUT and GET for a photo. The body is the JPEG itself. */
export function getMediaUrlPath({
  workspaceId,
  sopId,
  mediaId,
}: {
  workspaceId: string;
  sopId: string;
  mediaId: string;
}): string {
  return `/media/${workspaceId}/${sopId}/${mediaId}.jpg`;
}
