import { JpegEmbedder } from '@cantoo/pdf-lib';

import type { Block, PrintedPhoto, Section } from './model';
import { reportProgress, STAGE_START_FRACTIONS } from './progress';
import type { ExportOptions } from './types';

const PHOTO_PIXELS_PER_INCH = 220;
const POINTS_PER_INCH = 72;

function listBlockPhotos(block: Block): PrintedPhoto[] {
  if (block.kind === 'photoRow') return block.photos;
  return block.kind === 'step' && block.photo ? [block.photo] : [];
}

export function listSectionPhotos(sections: Section[]): PrintedPhoto[] {
  return sections.flatMap((section) => section.blocks.flatMap(listBlockPhotos));
}

async function loadJpeg(photo: PrintedPhoto, options: ExportOptions): Promise<Uint8Array> {
  const maxEdgePx = Math.ceil(
    (Math.max(photo.width, photo.height) * PHOTO_PIXELS_PER_INCH) / POINTS_PER_INCH,
  );
  const bytes = await options.loadPhoto(photo.source, maxEdgePx);
  try {
    // A web view prints an unreadable image as a blank box and reports no error.
    await JpegEmbedder.for(bytes);
  } catch (cause) {
    throw new Error(`loadPhoto returned no readable JPEG for mediaId ${photo.source.mediaId}.`, { cause });
  }
  return bytes;
}

/**
 * Loads `photos` one at a time, and keeps only what `convertJpeg` returns for each.
 * Returns the lookup function for those values.
 */
export async function loadPhotos<Value>(
  photos: PrintedPhoto[],
  options: ExportOptions,
  convertJpeg: (jpeg: Uint8Array) => Value,
): Promise<(photo: PrintedPhoto) => Value> {
  const values = new Map<PrintedPhoto, Value>();
  for (const [index, photo] of photos.entries()) {
    const fraction = (STAGE_START_FRACTIONS.layout * index) / photos.length;
    await reportProgress(options, { stage: 'photos', fraction });
    values.set(photo, convertJpeg(await loadJpeg(photo, options)));
  }

  return (photo) => {
    const value = values.get(photo);
    if (value === undefined) throw new Error(`mediaId ${photo.source.mediaId} is not in photos.`);
    return value;
  };
}
