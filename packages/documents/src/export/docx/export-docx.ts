import { Document, Packer, type ISectionPropertiesOptions } from 'docx';

import { createPrintModel } from '../create-model';
import { listSectionPhotos, loadPhotos } from '../load-photos';
import { reportCompletion, startStage } from '../progress';
import { getContentWidth, getPageLayout, HEADER_QR_CODE } from '../theme';
import type { ExportDocument, ExportOptions, PageLayout } from '../types';
import { createBody } from './body';
import { createFooter, createHeader } from './header-and-footer';
import { PhotoParts } from './photo-parts';
import { createPhotoParagraph } from './photo-paragraph';
import { NUMBERING, STYLES } from './styles';
import { toTwips } from './units';

const FOOTER_DISTANCE = 30;

function createPageProperties({ width, height, margins }: PageLayout): ISectionPropertiesOptions {
  return {
    page: {
      size: { width: toTwips(width), height: toTwips(height) },
      margin: {
        top: toTwips(margins.top),
        right: toTwips(margins.right),
        bottom: toTwips(margins.bottom),
        left: toTwips(margins.left),
        header: toTwips(HEADER_QR_CODE.top),
        footer: toTwips(FOOTER_DISTANCE),
      },
    },
  };
}

export async function exportDocx(document: ExportDocument, options: ExportOptions): Promise<Uint8Array> {
  const model = createPrintModel(document);
  const layout = getPageLayout(options.paperSize, model.marks);
  const contentWidth = getContentWidth(layout);
  const photoParts = new PhotoParts();
  const getPhotoToken = await loadPhotos(listSectionPhotos(model.sections), options, (jpeg) =>
    photoParts.createToken(jpeg),
  );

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
        children: createBody(model, {
          contentWidth,
          createPhotoParagraph: (photo, format) => createPhotoParagraph(photo, getPhotoToken(photo), format),
        }),
      },
    ],
  });
  const docxWithTokens = new Uint8Array(await Packer.toArrayBuffer(wordDocument));

  await startStage(options, 'stamp');
  const docx = photoParts.insertPhotos(docxWithTokens);
  await reportCompletion(options);
  return docx;
}
