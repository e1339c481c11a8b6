import {
  AlignmentType,
  Footer,
  Header,
  PageNumber,
  Tab,
  TableBorders,
  TableCell,
  TableRow,
  TabStopType,
  TextRun,
  VerticalAlignTable,
} from 'docx';
import { TextWatermark } from 'docx/watermarks';

import { listPageLabelParts, type PageMarks } from '../page-marks';
import { COLORS, HEADER_QR_CODE, WATERMARK_OPACITY } from '../theme';
import { createParagraph, createRuns } from './paragraphs';
import { BODY_FONT, RULE_BORDER } from './styles';
import { createQrCodeRun } from './symbol-images';
import { createTable } from './tables';
import { toTwips } from './units';

const STATUS_COLUMN_WIDTH = 100;
const QR_CODE_COLUMN_WIDTH = HEADER_QR_CODE.size + 12;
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
  const paragraphs = [
    createParagraph('SOP Header', marks.identifier),
    createParagraph('SOP Status', statusRuns),
    createParagraph('SOP Pictogram', marks.link === null ? [] : [createQrCodeRun(marks.link)], {
      alignment: AlignmentType.RIGHT,
    }),
  ];
  const row = new TableRow({
    children: paragraphs.map(
      (paragraph) => new TableCell({ verticalAlign: VerticalAlignTable.BOTTOM, children: [paragraph] }),
    ),
  });
  const identifierWidth = contentWidth - STATUS_COLUMN_WIDTH - QR_CODE_COLUMN_WIDTH;
  const table = createTable([identifierWidth, STATUS_COLUMN_WIDTH, QR_CODE_COLUMN_WIDTH], [row], {
    borders: { ...TableBorders.NONE, bottom: RULE_BORDER },
    margins: { bottom: toTwips(HEADER_QR_CODE.gap), left: 0, right: 0 },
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
