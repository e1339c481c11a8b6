import {
  Footer,
  Header,
  PageNumber,
  Tab,
  TableBorders,
  TableCell,
  TableRow,
  TabStopType,
  TextRun,
} from 'docx';
import { TextWatermark } from 'docx/watermarks';

import { listPageLabelParts, type PageMarks } from '../page-marks';
import { COLORS, WATERMARK_OPACITY } from '../theme';
import { createParagraph, createRuns } from './paragraphs';
import { BODY_FONT, RULE_BORDER } from './styles';
import { createTable } from './tables';
import { toTwips } from './units';

const STATUS_COLUMN_WIDTH = 110;
const MAX_WATERMARK_WIDTH = 680;
const WATERMARK_LETTER_SIZE = 56;

function createWatermark(text: string): TextWatermark {
  return new TextWatermark({
    text,
    font: BODY_FONT,
    bold: true,
    width: Math.min(MAX_WATERMARK_WIDTH, text.length * WATERMARK_LETTER_SIZE),
    height: WATERMARK_LETTER_SIZE,
    color: COLORS.danger,
    opacity: WATERMARK_OPACITY,
  });
}

export function createHeader(marks: PageMarks, contentWidth: number): Header {
  const statusRuns = createRuns(marks.statusAndRevision, marks.isWithdrawn ? { color: COLORS.danger } : {});
  const row = new TableRow({
    children: [
      new TableCell({ children: [createParagraph('SOP Header', marks.identifier)] }),
      new TableCell({ children: [createParagraph('SOP Status', statusRuns)] }),
    ],
  });
  const table = createTable([contentWidth - STATUS_COLUMN_WIDTH, STATUS_COLUMN_WIDTH], [row], {
    borders: { ...TableBorders.NONE, bottom: RULE_BORDER },
    margins: { bottom: toTwips(5), left: 0, right: 0 },
  });
  const anchor = createParagraph('SOP Anchor', marks.watermark ? [createWatermark(marks.watermark)] : [], {
    spacing: { after: toTwips(8) },
  });
  return new Header({ children: [table, anchor] });
}

export function createFooter(marks: PageMarks, contentWidth: number): Footer {
  const pageLabelRuns = listPageLabelParts(PageNumber.CURRENT, PageNumber.TOTAL_PAGES).map(
    (part) => new TextRun({ children: [part] }),
  );
  const runs = [...createRuns(marks.footer), new TextRun({ children: [new Tab()] }), ...pageLabelRuns];
  const tabStops = [{ type: TabStopType.RIGHT, position: toTwips(contentWidth) }];
  return new Footer({ children: [createParagraph('SOP Footer', runs, { tabStops })] });
}
