import type { ReportProgress } from '../progress';
import type { Archive } from './archive';
import { findDescendants, parseXml, type XmlElement } from './xml';

export interface Relationship {
  /** The last segment of the type's URI, such as "image" or "header". */
  type: string;
  /** A path in the archive, or the address of an external target. */
  target: string;
}

export interface Part {
  root: XmlElement;
  relationships: Map<string, Relationship>;
}

function resolvePath(directory: string, target: string): string {
  const segments: string[] = [];
  for (const segment of (target.startsWith('/') ? target : directory + target).split('/')) {
    if (segment === '..') segments.pop();
    else if (segment !== '' && segment !== '.') segments.push(segment);
  }
  return segments.join('/');
}

/** Returns the relationships of the part at `path` by id. The empty path names the package. */
export async function readRelationships(archive: Archive, path: string): Promise<Map<string, Relationship>> {
  const directory = path.slice(0, path.lastIndexOf('/') + 1);
  const xml = archive.readText(`${directory}_rels/${path.slice(directory.length)}.rels`);
  const elements = xml ? findDescendants(await parseXml(xml), 'Relationship') : [];
  return new Map(
    elements.map(({ attributes: { Id = '', Type = '', Target = '', TargetMode } }) => [
      Id,
      {
        type: Type.slice(Type.lastIndexOf('/') + 1),
        target: TargetMode === 'External' ? Target : resolvePath(directory, Target),
      },
    ]),
  );
}

export async function readPart(
  archive: Archive,
  path: string,
  reportProgress?: ReportProgress,
): Promise<Part | null> {
  const xml = archive.readText(path);
  if (xml === undefined) return null;
  return { root: await parseXml(xml, reportProgress), relationships: await readRelationships(archive, path) };
}

export function listTargets(relationships: Map<string, Relationship>, type: string): string[] {
  return [...relationships.values()].filter((item) => item.type === type).map((item) => item.target);
}
