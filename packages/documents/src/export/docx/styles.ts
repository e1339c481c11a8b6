import { SAFETY_LEVEL_STYLES, SAFETY_LEVELS, type SafetyLevel } from '@sop/domain';
import {
  AlignmentType,
  BorderStyle,
  LevelFormat,
  LineRuleType,
  ShadingType,
  TabStopType,
  type IBorderOptions,
  type IBordersOptions,
  type INumberingOptions,
  type IParagraphStyleOptions,
  type ISpacingProperties,
  type IStylesOptions,
} from 'docx';

import { COLORS, FONT_SIZES, STEP_NUMBER_WIDTH } from '../theme';
import { toHalfPoints, toTwips } from './units';

/** A DOCX uses the reader's fonts, and few computers have IBM Plex. */
export const BODY_FONT = 'Arial';
const MONO_FONT = 'Courier New';
const LINE_SPACING_240THS = 264;
const BOX_PADDING = 7;
const DETAIL_LABEL_WIDTH = 81;
const LIST_MARKER_WIDTH = 17;

export const RULE_BORDER: IBorderOptions = { style: BorderStyle.SINGLE, size: 6, color: COLORS.border };

type StyleFormat = Pick<IParagraphStyleOptions, 'run' | 'paragraph'>;

function createSpacing(before: number, after: number): ISpacingProperties {
  return { before: toTwips(before), after: toTwips(after) };
}

/** Returns the format of a paragraph that has a border of `color` and lines up with the margins. */
function createBox(color: string, verticalPadding: number, fill?: string): StyleFormat['paragraph'] {
  const createSide = (space: number): IBorderOptions => ({
    style: BorderStyle.SINGLE,
    size: 8,
    color,
    space,
  });
  const border: IBordersOptions = {
    top: createSide(verticalPadding),
    left: createSide(BOX_PADDING),
    bottom: createSide(verticalPadding),
    right: createSide(BOX_PADDING),
  };
  return {
    border,
    indent: { left: toTwips(BOX_PADDING + 1), right: toTwips(BOX_PADDING + 1) },
    shading: fill ? { type: ShadingType.CLEAR, fill } : undefined,
    keepLines: true,
  };
}

const SMALL_MUTED_RUN = { size: toHalfPoints(FONT_SIZES.small), color: COLORS.textMuted };
const TABLE_RUN = { size: toHalfPoints(FONT_SIZES.table) };
const BANNER_BOX = createBox(COLORS.danger, 5, COLORS.dangerSubtle);

/** The keys are the style names in the file. An import reads them, so they must not change. */
const STYLE_FORMATS = {
  'SOP Overline': { run: { ...TABLE_RUN, color: COLORS.textMuted } },
  'SOP Banner Heading': {
    run: { bold: true, size: toHalfPoints(FONT_SIZES.heading), color: COLORS.danger },
    paragraph: { ...BANNER_BOX, keepNext: true },
  },
  'SOP Banner Text': { paragraph: { ...BANNER_BOX, keepLines: false, spacing: createSpacing(0, 12) } },
  'SOP Table Heading': {
    run: { bold: true, size: toHalfPoints(FONT_SIZES.small) },
    paragraph: { keepNext: true },
  },
  'SOP Table Text': { run: TABLE_RUN },
  'SOP Detail': {
    run: TABLE_RUN,
    paragraph: {
      spacing: createSpacing(7, 0),
      contextualSpacing: true,
      indent: { left: toTwips(DETAIL_LABEL_WIDTH), hanging: toTwips(DETAIL_LABEL_WIDTH) },
      tabStops: [{ type: TabStopType.LEFT, position: toTwips(DETAIL_LABEL_WIDTH) }],
    },
  },
  'SOP Text': {},
  'SOP Pictogram': {},
  'SOP PPE Item': { run: TABLE_RUN },
  'SOP Step': { paragraph: { numbering: { reference: 'steps', level: 0 } } },
  'SOP Critical': {
    run: { ...TABLE_RUN, bold: true, color: COLORS.danger },
    paragraph: { spacing: createSpacing(5, 0), indent: { left: toTwips(STEP_NUMBER_WIDTH) } },
  },
  'SOP Check': { paragraph: { spacing: createSpacing(4, 0), numbering: { reference: 'checks', level: 0 } } },
  'SOP Photo': {},
  'SOP Photo Label': {},
  'SOP Caption': { run: TABLE_RUN, paragraph: { spacing: createSpacing(3, 0) } },
  'SOP Reference': {
    paragraph: { spacing: createSpacing(0, 4), numbering: { reference: 'references', level: 0 } },
  },
  'SOP Approval Record': { run: SMALL_MUTED_RUN, paragraph: { spacing: createSpacing(14, 0) } },
  'SOP Header': { run: { ...SMALL_MUTED_RUN, font: MONO_FONT } },
  'SOP Status': {
    run: { bold: true, size: toHalfPoints(FONT_SIZES.small) },
    paragraph: { alignment: AlignmentType.RIGHT },
  },
  'SOP Footer': { run: SMALL_MUTED_RUN },
  'SOP Anchor': { run: { size: toHalfPoints(1) } },
} satisfies Record<string, StyleFormat>;

export type StyleName = keyof typeof STYLE_FORMATS | `SOP ${string} ${'Label' | 'Text'}`;

export function getStyleId(name: string): string {
  return name.replaceAll(' ', '');
}

export function getNoteStyleName(level: SafetyLevel, part: 'Label' | 'Text'): StyleName {
  return `SOP ${SAFETY_LEVEL_STYLES[level].label} ${part}`;
}

function createStyle(name: string, format: StyleFormat): IParagraphStyleOptions {
  return { id: getStyleId(name), name, basedOn: 'Normal', quickFormat: true, ...format };
}

function listNoteStyles(level: SafetyLevel): IParagraphStyleOptions[] {
  const { backgroundColor, textColor } = SAFETY_LEVEL_STYLES[level];
  return [
    createStyle(getNoteStyleName(level, 'Label'), {
      run: { bold: true, color: textColor, characterSpacing: toTwips(0.4) },
      paragraph: {
        ...createBox(backgroundColor, 2, backgroundColor),
        keepNext: true,
        spacing: createSpacing(7, 0),
      },
    }),
    createStyle(getNoteStyleName(level, 'Text'), {
      paragraph: { ...createBox(backgroundColor, 4), spacing: createSpacing(3, 0) },
    }),
  ];
}

function createHeadingFormat(fontSize: number, paragraph: StyleFormat['paragraph']): StyleFormat {
  return {
    run: { bold: true, size: toHalfPoints(fontSize), color: COLORS.text },
    paragraph: { keepNext: true, keepLines: true, ...paragraph },
  };
}

export const STYLES: IStylesOptions = {
  default: {
    document: {
      run: { font: BODY_FONT, size: toHalfPoints(FONT_SIZES.body), color: COLORS.text },
      paragraph: { spacing: { line: LINE_SPACING_240THS, lineRule: LineRuleType.AUTO } },
    },
    title: createHeadingFormat(FONT_SIZES.title, { spacing: createSpacing(1, 10) }),
    heading1: createHeadingFormat(FONT_SIZES.heading, { outlineLevel: 0, spacing: createSpacing(13, 5) }),
    heading2: createHeadingFormat(FONT_SIZES.subheading, {
      ...createBox(COLORS.surfaceMuted, 3, COLORS.surfaceMuted),
      outlineLevel: 1,
      spacing: createSpacing(10, 0),
    }),
    hyperlink: { run: { color: COLORS.link, underline: {} } },
  },
  paragraphStyles: [
    ...Object.entries(STYLE_FORMATS).map(([name, format]) => createStyle(name, format)),
    ...SAFETY_LEVELS.flatMap(listNoteStyles),
  ],
};

function createListIndent(left: number, markerWidth: number): StyleFormat['paragraph'] {
  return { indent: { left: toTwips(left + markerWidth), hanging: toTwips(markerWidth) } };
}

export const NUMBERING: INumberingOptions = {
  config: [
    {
      reference: 'steps',
      levels: [
        {
          level: 0,
          format: LevelFormat.DECIMAL,
          text: '%1.',
          style: {
            run: { bold: true, size: toHalfPoints(FONT_SIZES.heading) },
            paragraph: createListIndent(0, STEP_NUMBER_WIDTH),
          },
        },
      ],
    },
    {
      reference: 'checks',
      levels: [
        {
          level: 0,
          format: LevelFormat.BULLET,
          text: '☐',
          style: {
            run: { font: 'Segoe UI Symbol' },
            paragraph: createListIndent(STEP_NUMBER_WIDTH, LIST_MARKER_WIDTH),
          },
        },
      ],
    },
    {
      reference: 'references',
      levels: [
        {
          level: 0,
          format: LevelFormat.BULLET,
          text: '•',
          style: { paragraph: createListIndent(0, LIST_MARKER_WIDTH) },
        },
      ],
    },
  ],
};
