import { Document, ImageRun, Packer, type ISectionPropertiesOptions } from 'docx';

import { createPrintModel } from '../create-model';
import { listSectionPhotos, loadPhotos } from '../load-photos';
import type { PrintedPhoto } from '../model';
import { reportCompletion, startStage } from '../progress';
import { getContentWidth, PAGE_LAYOUTS } from '../theme';
import type { ExportDocument, ExportOptions, PageLayout } from '../types';
import { createBody } from './body';
import { createFooter, createHeader } from './header-and-footer';
import { PhotoParts } from './photo-parts';
import { NUMBERING, STYLES } from './styles';
import { toImageSize, toTwips } from './units';

const HEADER_AND_FOOTER_DISTANCE = 30;

function createPageProperties({ width, height, margins }: PageLayout): ISectionPropertiesOptions {
  return {
    page: {
      size: { width: toTwips(width), height: toTwips(height) },
      margin: {
        top: toTwips(margins.top),
        right: toTwips(margins.right),
        bottom: toTwips(margins.bottom),
        left: toTwips(margins.left),
        header: toTwips(HEADER_AND_FOOTER_DISTANCE),
        footer: toTwips(HEADER_AND_FOOTER_DISTANCE),
      },
    },
  };
}

export async function exportDocx(document: ExportDocument, options: ExportOptions): Promise<Uint8Array> {
  const model = createPrintModel(document);
  const layout = PAGE_LAYOUTS[options.paperSize];
  const contentWidth = getContentWidth(layout);
  const photoParts = new PhotoParts();
  const getPhotoToken = await loadPhotos(listSectionPhotos(model.sections), options, (jpeg) =>
    photoParts.createToken(jpeg),
  );
  const createPhotoRun = (photo: PrintedPhoto): ImageRun =>
    new ImageRun({
      type: 'jpg',
      data: getPhotoToken(photo),
      transformation: toImageSize(photo),
      altText: { name: 'Photo', description: photo.altText },
    });

  await startStage(options, 'layout');
  const wordDocument = new Document({
    title: model.title,
    creator: model.authorName,
    lastModifiedBy: model.authorName,
    styles: STYLES,
    numbering: NUMBERING,
    sections: [
      {
        properties: createPageProperties(layout),
        headers: { default: createHeader(model.marks, contentWidth) },
        footers: { default: createFooter(model.marks, contentWidth) },
        children: createBody(model, { contentWidth, createPhotoRun }),
      },
    ],
  });
  const docxWithTokens = new Uint8Array(await Packer.toArrayBuffer(wordDocument));

  await startStage(options, 'stamp');
  const docx = photoParts.insertPhotos(docxWithTokens);
  await reportCompletion(options);
  return docx;
}
