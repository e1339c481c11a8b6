import { Document, HeadingLevel, ImageRun, Packer, Paragraph } from 'docx';

export const MIXER_MARKDOWN = `# Mixer MX-2 cleaning

Document number: WI-204
Revision: C

## Purpose

Keep one batch from contaminating the next.

## PPE

- Safety glasses
- Chemical gloves

## Procedure

1. Stop the mixer and lock out DS-7.
2. Rinse the bowl as needed.
3. Put on a face shield and spray the sanitizer.
4. Wait 10 before the last rinse.

## Troubleshooting

Streaks on the bowl mean that the water was too cold.

Call the lab if the swab test fails twice.
`;

export const PDF_TEXT = '%PDF-1.7\n1 0 obj\n<<>>\nendobj\n';

/** Returns a Word file whose first step has `png` as its picture. */
export async function buildDocxWithPhoto(png: Uint8Array) {
  const image = new ImageRun({ type: 'png', data: png, transformation: { width: 200, height: 150 } });
  const children = [
    new Paragraph({ text: 'Filter F-9 change', heading: HeadingLevel.TITLE }),
    new Paragraph({ text: 'Procedure', heading: HeadingLevel.HEADING_1 }),
    new Paragraph('1. Close valve V-8.'),
    new Paragraph({ children: [image] }),
    new Paragraph('2. Unscrew the housing.'),
  ];
  return new Uint8Array(await Packer.toArrayBuffer(new Document({ sections: [{ children }] })));
}
