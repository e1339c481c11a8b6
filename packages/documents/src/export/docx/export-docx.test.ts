import { createReference, createStep } from '@sop/domain';
import { buildPhoto } from '@sop/fakes';
import { buildExportDocument, buildExportOptions, SAMPLE_JPEG } from '@sop/fakes/export-builders';
import { buildFullContent, buildStepsWithNotes } from '@sop/fakes/export-cases';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { exportDocx } from './export-docx';

const FULL_CONTENT = buildFullContent((fieldName) => fieldName);

async function exportParts(content, overrides = {}, options = {}) {
  return unzipSync(await exportDocx(buildExportDocument(content, overrides), buildExportOptions(options)));
}

async function exportXml(partName, content, overrides = {}) {
  return strFromU8((await exportParts(content, overrides))[`word/${partName}`]);
}

function listMatches(xml, pattern) {
  return Array.from(xml.matchAll(pattern), (match) => match[1]);
}

function listTextsWithStyle(xml, styleId) {
  const paragraphs = listMatches(xml, new RegExp(`<w:pStyle w:val="${styleId}"/>(.*?)</w:p>`, 'g'));
  return paragraphs.map((paragraph) => paragraph.replace(/<[^>]+>/g, ''));
}

describe('exportDocx', () => {
  it.each([
    ['Title', ['title']],
    [
      'Heading1',
      [
        'Purpose',
        'Scope',
        'Required PPE',
        'Safety notes',
        'Energy sources',
        'Procedure',
        'References',
        'Other imported text',
      ],
    ],
    ['Heading2', ['section']],
    ['SOPPPEItem', ['ppe']],
    ['SOPDangerText', ['generalNote']],
    ['SOPStep', ['step']],
    ['SOPCheck', ['check']],
  ])('gives the style %s to %j', async (styleId, expectedTexts) => {
    expect(listTextsWithStyle(await exportXml('document.xml', FULL_CONTENT), styleId)).toEqual(expectedTexts);
  });

  it('defines every style that it uses', async () => {
    const parts = await exportParts(FULL_CONTENT, { status: 'archived' });

    const usedIds = listMatches(strFromU8(parts['word/document.xml']), /<w:[pr]Style w:val="(\w+)"/g);
    const definedIds = listMatches(strFromU8(parts['word/styles.xml']), /w:styleId="(\w+)"/g);
    expect(definedIds).toEqual(expect.arrayContaining(usedIds));
  });

  it('numbers all steps with one list', async () => {
    const xml = await exportXml('document.xml', buildStepsWithNotes(3));

    const listIds = listMatches(xml, /"SOPStep"\/><w:numPr><w:ilvl w:val="0"\/><w:numId w:val="(\d+)"/g);
    expect(listIds).toEqual([listIds[0], listIds[0], listIds[0]]);
  });

  it('numbers the pages with fields', async () => {
    expect(listMatches(await exportXml('footer1.xml', {}), /<w:instrText[^>]*>(\w+)</g)).toEqual([
      'PAGE',
      'NUMPAGES',
    ]);
  });

  it.each([
    [{}, []],
    [{ status: 'in_review', approval: null }, ['UNCONTROLLED DRAFT']],
    [{ status: 'archived', approval: null }, ['UNCONTROLLED DRAFT']],
    [{ status: 'superseded' }, ['SUPERSEDED']],
    [{ status: 'suspended', suspensionReason: 'Wrong valve.' }, ['DO NOT USE']],
  ])('gives %j the watermarks %j', async (overrides, expectedWatermarks) => {
    const xml = await exportXml('header1.xml', {}, overrides);

    expect(listMatches(xml, /<v:textpath [^>]*string="([^"]*)"/g)).toEqual(expectedWatermarks);
  });

  it('stores the photo of each of 200 steps at that step', async () => {
    const content = buildStepsWithNotes(200);
    const createJpeg = (photo) => new Uint8Array([...SAMPLE_JPEG, ...Buffer.from(photo.mediaId)]);

    const parts = await exportParts(content, {}, { loadPhoto: async (photo) => createJpeg(photo) });

    const relationships = strFromU8(parts['word/_rels/document.xml.rels']);
    const storedJpegs = listMatches(strFromU8(parts['word/document.xml']), /"SOPPhoto".*?r:embed="(\w+)"/g)
      .flatMap((id) => listMatches(relationships, new RegExp(`Id="${id}"[^>]*Target="([^"]+)"`, 'g')))
      .map((target) => parts[`word/${target}`]);
    expect(storedJpegs).toEqual(content.steps.map((step) => createJpeg(step.photo)));
  });

  it('stores a marked-up photo once, with its bytes unchanged', async () => {
    const annotations = [{ id: 'box', shape: 'box', start: { x: 0, y: 0 }, end: { x: 1, y: 1 } }];

    const parts = await exportParts({
      steps: [createStep({ id: 'step', photo: buildPhoto({ annotations }) })],
    });

    const jpegPaths = Object.keys(parts).filter((path) => path.endsWith('.jpg'));
    expect(jpegPaths.map((path) => parts[path])).toEqual([SAMPLE_JPEG]);
  });

  it('gives each photo alternative text', async () => {
    const xml = await exportXml('document.xml', FULL_CONTENT);

    expect(listMatches(xml, /<wp:docPr [^>]*descr="(Photo[^"]*)"/g)).toEqual([
      'Photo for energy source E-1',
      'Photo for step 1',
      'Photo for reference 3',
    ]);
  });

  it('makes hyperlinks of web addresses only', async () => {
    const references = ['https://example.com/manual', 'file:///manual.pdf'].map((url, index) =>
      createReference({ id: `link-${index}`, kind: 'link', url }),
    );

    const xml = await exportXml('_rels/document.xml.rels', { references });

    expect(listMatches(xml, /Target="([^"]+)" TargetMode="External"/g)).toEqual([
      'https://example.com/manual',
    ]);
  });

  it('lets a step that is longer than a page split across pages', async () => {
    const xml = await exportXml('document.xml', {
      steps: [createStep({ id: 'step', text: 'Line\n'.repeat(80) })],
    });

    expect(xml.slice(xml.lastIndexOf('<w:tr>'))).not.toContain('<w:cantSplit/>');
  });

  it('writes no character that XML forbids', async () => {
    const parts = await exportParts(buildFullContent(() => 'a\u0000\u0008\u001F\uFFFEb'));

    const xmlParts = Object.entries(parts).filter(([path]) => path.endsWith('.xml'));
    expect(xmlParts.map(([, bytes]) => strFromU8(bytes)).join('')).not.toMatch(/[^\t\n\r -\uFFFD]/);
  });
});
