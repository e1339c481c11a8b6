import { SAFETY_LEVEL_STYLES } from '@sop/domain';
import {
  AlignmentType,
  HeadingLevel,
  Paragraph,
  TableCell,
  TableRow,
  TextRun,
  type FileChild,
  type IParagraphOptions,
  type Table,
} from 'docx';

import type { NoteBlock, PrintedPhoto, StepBlock } from '../model';
import { ALERT_SYMBOL_PATH, CRITICAL_SYMBOL_PATH } from '../symbols';
import { COLORS, PHOTO_GAP, SMALL_PHOTO_BOX, STEP_NUMBER_WIDTH } from '../theme';
import { createParagraph, createRuns } from './paragraphs';
import { getNoteStyleName, RULE_BORDER } from './styles';
import { createSymbolRun } from './symbol-images';
import { canKeepOnOnePage, createTable } from './tables';
import { toTwips } from './units';

const STEP_PADDING = 7;
const STEP_BORDERS = { bottom: { ...RULE_BORDER, color: COLORS.divider } };
const PHOTO_COLUMN_WIDTH = SMALL_PHOTO_BOX.width + PHOTO_GAP;

export interface BodyContext {
  contentWidth: number;
  createPhotoParagraph(photo: PrintedPhoto, format: IParagraphOptions): Paragraph;
}

export function createNote({ level, signalWord, text }: NoteBlock, isKeptWithNext: boolean): Paragraph[] {
  const { hasAlertSymbol, textColor } = SAFETY_LEVEL_STYLES[level];
  const label = hasAlertSymbol
    ? [createSymbolRun(ALERT_SYMBOL_PATH, textColor, 'Safety alert symbol'), new TextRun(` ${signalWord}`)]
    : signalWord;
  return [
    createParagraph(getNoteStyleName(level, 'Label'), label),
    createParagraph(getNoteStyleName(level, 'Text'), text, { keepNext: isKeptWithNext }),
  ];
}

function createCriticalBadge(label: string): Paragraph {
  const symbol = createSymbolRun(CRITICAL_SYMBOL_PATH, COLORS.danger, 'Critical step symbol');
  return createParagraph('SOP Critical', [symbol, new TextRun(` ${label}`)]);
}

function createStepTable(step: StepBlock, { contentWidth, createPhotoParagraph }: BodyContext): Table {
  const textWidth = contentWidth - PHOTO_COLUMN_WIDTH;
  const textCell = new TableCell({
    borders: STEP_BORDERS,
    columnSpan: step.photo ? undefined : 2,
    children: [
      // The paragraph repeats its style's numbering for readers that ignore styles.
      createParagraph('SOP Step', step.text, { numbering: { reference: 'steps', level: 0 } }),
      ...(step.criticalLabel ? [createCriticalBadge(step.criticalLabel)] : []),
      ...step.checklist.map((text) => createParagraph('SOP Check', text)),
    ],
  });
  const photoCells = (step.photo ? [step.photo] : []).map(
    (photo) =>
      new TableCell({
        borders: STEP_BORDERS,
        children: [createPhotoParagraph(photo, { alignment: AlignmentType.RIGHT })],
      }),
  );
  const row = new TableRow({
    cantSplit: canKeepOnOnePage([step.text, ...step.checklist], textWidth - STEP_NUMBER_WIDTH),
    children: [textCell, ...photoCells],
  });
  return createTable([textWidth, PHOTO_COLUMN_WIDTH], [row], {
    margins: { top: toTwips(STEP_PADDING), bottom: toTwips(STEP_PADDING), left: 0, right: 0 },
  });
}

export function createStep(step: StepBlock, context: BodyContext): FileChild[] {
  return [
    ...(step.sectionTitle
      ? [new Paragraph({ heading: HeadingLevel.HEADING_2, children: createRuns(step.sectionTitle) })]
      : []),
    ...step.notes.flatMap((note) => createNote(note, true)),
    createStepTable(step, context),
  ];
}
