import { computeMarkup, MARKUP_COLORS, type Bounds, type MarkupLabel, type MarkupPath } from '@sop/domain';
import {
  AlignmentType,
  BuilderElement,
  ImageRun,
  LineRuleType,
  type IMediaTransformation,
  type IParagraphOptions,
  type Paragraph,
} from 'docx';
import { ShapeGroupRun, type IShapeGroupChildOptions } from 'docx/shapes';

import type { PrintedPhoto } from '../model';
import { cleanLine } from '../text';
import { createParagraph, createRuns } from './paragraphs';
import { toHalfPoints, toImageSize } from './units';

const SINGLE_LINE_SPACING_240THS = 240;
/** The smallest size that Word accepts. */
const MIN_FONT_SIZE = 1;

function toTransformation(bounds: Bounds): IMediaTransformation {
  const offset = toImageSize({ width: bounds.x, height: bounds.y });
  return { ...toImageSize(bounds), offset: { left: offset.width, top: offset.height } };
}

function createPathShape({ data, bounds, fill, stroke, strokeWidth }: MarkupPath): IShapeGroupChildOptions {
  return {
    type: 'custom',
    path: data,
    transformation: toTransformation(bounds),
    fill: fill ?? 'none',
    line: { color: stroke, width: strokeWidth, join: 'round' },
  };
}

function createLabelShape({
  text,
  bounds,
  fontSize,
  borderWidth,
  cornerRadius,
}: MarkupLabel): IShapeGroupChildOptions {
  const runs = createRuns(cleanLine(text), {
    bold: true,
    size: toHalfPoints(Math.max(fontSize, MIN_FONT_SIZE)),
    color: MARKUP_COLORS.labelText,
  });
  const format = {
    alignment: AlignmentType.CENTER,
    spacing: { line: SINGLE_LINE_SPACING_240THS, lineRule: LineRuleType.AUTO },
  };
  return {
    type: 'roundedRectangle',
    adjustments: { cornerRadius: (100 * cornerRadius) / bounds.height },
    transformation: toTransformation(bounds),
    fill: MARKUP_COLORS.halo,
    line: { color: MARKUP_COLORS.shape, width: borderWidth },
    children: [createParagraph('SOP Photo Label', runs, format)],
    // A wrapped second line would be hidden, and "V-31 closed" must not read as "V-31".
    textOptions: { wrap: false, margins: { top: 0, right: 0, bottom: 0, left: 0 } },
  };
}

/** A reader that cannot draw a group of shapes, such as an importer, takes `fallback`. */
function createAlternateContent(group: ShapeGroupRun, fallback: ImageRun): BuilderElement {
  return new BuilderElement({
    name: 'mc:AlternateContent',
    children: [
      new BuilderElement({
        name: 'mc:Choice',
        attributes: { requires: { key: 'Requires', value: 'wpg' } },
        children: [group],
      }),
      new BuilderElement({ name: 'mc:Fallback', children: [fallback] }),
    ],
  });
}

/** Groups the markup with the untouched picture, so that editing the document cannot shift one against the other. */
export function createPhotoParagraph(
  photo: PrintedPhoto,
  data: Uint8Array,
  format: IParagraphOptions,
): Paragraph {
  const image = { type: 'jpg', data } as const;
  const transformation = toImageSize(photo);
  const altText = { name: 'Photo', description: photo.altText };
  const imageRun = new ImageRun({ ...image, transformation, altText });
  if (photo.source.annotations.length === 0) return createParagraph('SOP Photo', [imageRun], format);

  const { paths, labels } = computeMarkup(photo.source.annotations, photo);
  const group = new ShapeGroupRun({
    altText,
    children: [
      { type: 'picture', image, transformation },
      ...paths.map(createPathShape),
      ...labels.map(createLabelShape),
    ],
  });
  const paragraph = createParagraph('SOP Photo', [], format);
  paragraph.addChildElement(createAlternateContent(group, imageRun));
  return paragraph;
}
