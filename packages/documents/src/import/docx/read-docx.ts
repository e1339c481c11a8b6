import { createParagraph, formatParagraph, listParagraphs, type Block, type SourceDocument } from '../blocks';
import { ImportError } from '../import-error';
import { createStageReporter, type ReportProgress } from '../progress';
import { Archive } from './archive';
import { Numbering } from './numbering';
import { listTargets, readPart, readRelationships, type Part } from './parts';
import { readBlocks, type BlockContext } from './read-blocks';
import { readStyles } from './styles';
import { findChild, findDescendants, getPlainText } from './xml';

const DEFAULT_MAIN_PART_PATH = 'word/document.xml';
/** The part of the reading that parsing the main part takes. */
const PARSE_FRACTION = 0.5;

async function readMainPart(archive: Archive, reportProgress: ReportProgress): Promise<Part> {
  const [declaredPath] = listTargets(await readRelationships(archive, ''), 'officeDocument');
  const part = await readPart(archive, declaredPath ?? DEFAULT_MAIN_PART_PATH, reportProgress);
  if (!part && declaredPath) throw new ImportError('damaged');
  if (!part || !findChild(part.root, 'document')) throw new ImportError('unsupported_format');
  return part;
}

async function readRelatedParts(archive: Archive, mainPart: Part, type: string): Promise<Part[]> {
  const parts = await Promise.all(
    listTargets(mainPart.relationships, type).map((path) => readPart(archive, path)),
  );
  return parts.filter((part) => part !== null);
}

async function createContext(archive: Archive, mainPart: Part): Promise<BlockContext> {
  const [stylesPart] = await readRelatedParts(archive, mainPart, 'styles');
  const [numberingPart] = await readRelatedParts(archive, mainPart, 'numbering');
  const getStyle = readStyles(stylesPart?.root);
  const context: BlockContext = {
    archive,
    relationships: mainPart.relationships,
    getStyle,
    numbering: new Numbering(numberingPart?.root, getStyle),
    noteTexts: new Map(),
  };
  for (const name of ['footnote', 'endnote']) {
    for (const { root, relationships } of await readRelatedParts(archive, mainPart, `${name}s`)) {
      for (const note of findDescendants(root, name)) {
        const paragraphs = listParagraphs(readBlocks(note.children, { ...context, relationships }));
        const text = paragraphs.map(formatParagraph).join(' ').trim();
        context.noteTexts.set(`${name}Reference ${note.attributes.id}`, text);
      }
    }
  }
  return context;
}

/** Returns an aside for each element called `elementName` in `parts` that has text. */
function listAsides(parts: Part[], elementName: string, label: string): Block[] {
  return parts
    .flatMap(({ root }) => findDescendants(root, elementName))
    .map((element) => getPlainText(element).trim())
    .filter(Boolean)
    .map((text) => createParagraph(`${label}: ${text}`, { role: 'aside' }));
}

export async function readDocx(bytes: Uint8Array, reportProgress: ReportProgress): Promise<SourceDocument> {
  const archive = new Archive(bytes);
  const mainPart = await readMainPart(archive, createStageReporter(reportProgress, 0, PARSE_FRACTION));
  const context = await createContext(archive, mainPart);
  const readParts = (type: string): Promise<Part[]> => readRelatedParts(archive, mainPart, type);

  const elements = findDescendants(mainPart.root, 'body').flatMap((body) => body.children);
  const reportBodyProgress = createStageReporter(reportProgress, PARSE_FRACTION, 1);
  const blockLists: Block[][] = [];
  for (const [index, element] of elements.entries()) {
    await reportBodyProgress(index / elements.length);
    blockLists.push(readBlocks([element], context));
  }
  blockLists.push(
    listAsides(await readParts('diagramData'), 'p', 'Diagram'),
    listAsides(await readParts('comments'), 'comment', 'Comment'),
  );

  const marginParts = [...(await readParts('header')), ...(await readParts('footer'))];
  const margins = marginParts.flatMap(({ root, relationships }) =>
    readBlocks(root.children, { ...context, relationships }),
  );
  return { body: blockLists.flat(), margins };
}
