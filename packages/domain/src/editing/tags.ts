import { normalizeName } from '../workspace';

const MAX_SUGGESTION_COUNT = 8;

function hasTag(tags: string[], tag: string): boolean {
  return tags.some((other) => normalizeName(other) === normalizeName(tag));
}

/** Returns `tags` with the comma-separated tags of `text`, without blanks and duplicates. */
export function addTags(tags: string[], text: string): string[] {
  return text
    .split(',')
    .map((tag) => tag.trim())
    .reduce((result, tag) => (tag === '' || hasTag(result, tag) ? result : [...result, tag]), tags);
}

/** Returns the `knownTags` that contain `text` and are not among `tags`. */
export function suggestTags(knownTags: string[], tags: string[], text: string): string[] {
  return knownTags
    .filter((tag) => !hasTag(tags, tag) && normalizeName(tag).includes(normalizeName(text)))
    .slice(0, MAX_SUGGESTION_COUNT);
}
