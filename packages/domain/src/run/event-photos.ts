import { parseContentJson } from '../content/content-hash';
import { listPhotos } from '../content/queries';
import { photoSchema, type Photo } from '../content/schema';
import type { SopEvent } from '../workflow/events';
import type { ChecklistRun } from './schema';

/**
 * Every member may upload and download a problem's photo. Its id has this prefix and a draft's photo never
 * does, so neither right reaches a draft's photo.
 */
export const PROBLEM_MEDIA_ID_PREFIX = 'problem-';

export function isProblemMediaId(mediaId: string): boolean {
  return mediaId.startsWith(PROBLEM_MEDIA_ID_PREFIX);
}

export function listProblemPhotos(run: ChecklistRun): Photo[] {
  return run.problems.flatMap((problem) => problem.photo ?? []);
}

/** Returns the photos of a submission, of a run's problems, or of the value that lost a conflict. */
export function listEventPhotos(event: SopEvent): Photo[] {
  if (event.kind === 'reviewSubmitted') return listPhotos(parseContentJson(event.contentJson));
  if (event.kind === 'checklistRunEnded') return listProblemPhotos(event.run);
  if (event.kind !== 'conflictLogged' || !event.fieldPath.endsWith('.photo')) return [];
  const { data: photo } = photoSchema.safeParse(event.losingValue);
  return photo ? [photo] : [];
}
