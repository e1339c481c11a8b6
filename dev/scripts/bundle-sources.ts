/** Source maps name each module by its path from the repository root. */
const ENTRY_POINT_SOURCE = '/apps/mobile/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|benchmarks)\/|^\/(apps|packages)\/.*\.test\.tsx?$/;

/** Returns the modules among a source map's `sources` that must not reach a phone. */
export function findDevelopmentSources(sources: string[]): string[] {
  // If Metro changes its path format, the pattern would match nothing and every bundle would pass.
  if (!sources.includes(ENTRY_POINT_SOURCE)) {
    throw new Error(`The source map's ${sources.length} sources do not include ${ENTRY_POINT_SOURCE}`);
  }
  return sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
}
