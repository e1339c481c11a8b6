import { getPpePictogramPath, PPE_DISC_COLOR, SAFETY_LEVEL_STYLES } from '@sop/domain';

import type {
  Block,
  GetPhotoUrl,
  NoteBlock,
  PhotoRowBlock,
  PrintedPhoto,
  PrintModel,
  ReferenceBlock,
  Section,
  StepBlock,
  TableBlock,
} from '../model';
import {
  ALERT_SYMBOL_PATH,
  CRITICAL_SYMBOL_PATH,
  PICTOGRAM_DISC_SIZE,
  PICTOGRAM_PADDING,
  SYMBOL_SIZE,
} from '../symbols';
import { escapeHtml, renderInlineText } from './html';
import { renderMarkup } from './render-markup';

/** These may cross a page. Any other block stays whole unless it is taller than a page. */
const FLOWING_BLOCK_KINDS: Block['kind'][] = ['paragraph', 'detail', 'table', 'reference'];

/** Returns an element that holds escaped `text`, or nothing when there is no text. */
export function renderText(tagName: string, text: string | null, className = ''): string {
  if (!text) return '';
  return `<${tagName}${className && ` class="${className}"`}>${renderInlineText(text)}</${tagName}>`;
}

function renderSymbol(path: string): string {
  return `<svg class="symbol" viewBox="0 0 ${SYMBOL_SIZE} ${SYMBOL_SIZE}"><path d="${path}"/></svg>`;
}

function renderPpeItem(name: string): string {
  const radius = PICTOGRAM_DISC_SIZE / 2;
  const disc = `<circle cx="${radius}" cy="${radius}" r="${radius}" fill="${PPE_DISC_COLOR}"/>`;
  const transform = `translate(${PICTOGRAM_PADDING} ${PICTOGRAM_PADDING})`;
  const pictogram = `<path transform="${transform}" fill="#FFFFFF" d="${getPpePictogramPath(name)}"/>`;
  const svg = `<svg viewBox="0 0 ${PICTOGRAM_DISC_SIZE} ${PICTOGRAM_DISC_SIZE}">${disc}${pictogram}</svg>`;
  return `<div class="ppe-item">${svg}${renderText('span', name)}</div>`;
}

export function renderPhoto(photo: PrintedPhoto, getPhotoUrl: GetPhotoUrl): string {
  const { source, width, altText } = photo;
  const image = `<img style="aspect-ratio: ${source.width} / ${source.height}" alt="${escapeHtml(altText)}" src="${getPhotoUrl(photo)}">`;
  return `<div class="photo" style="width: ${width.toFixed(2)}pt">${image}${renderMarkup(photo)}</div>`;
}

function renderPhotoRow({ photos, columnCount }: PhotoRowBlock, getPhotoUrl: GetPhotoUrl): string {
  const figures = photos.map((photo) => {
    const content = renderPhoto(photo, getPhotoUrl) + renderText('figcaption', photo.caption);
    return `<figure style="width: ${Math.floor(100 / columnCount)}%">${content}</figure>`;
  });
  return `<div class="row">${figures.join('')}</div>`;
}

function renderNote({ level, signalWord, text }: NoteBlock): string {
  const symbol = SAFETY_LEVEL_STYLES[level].hasAlertSymbol ? renderSymbol(ALERT_SYMBOL_PATH) : '';
  return `<div class="note ${level}"><p class="signal-word">${symbol}${signalWord}</p>${renderText('p', text)}</div>`;
}

export function renderTable({ columns, rows, hasRowHeadings }: TableBlock): string {
  const headings = columns.map(
    ({ heading, widthFraction }) =>
      `<th style="width: ${Math.round(widthFraction * 100)}%">${escapeHtml(heading)}</th>`,
  );
  const bodyRows = rows.map((row) => {
    const cells = row.map((text, index) => {
      if (hasRowHeadings && index === 0) return renderText('th', text);
      // A narrow screen stacks the cells, and shows data-heading beside each.
      return `<td data-heading="${escapeHtml(columns[index]?.heading ?? '')}">${renderInlineText(text)}</td>`;
    });
    return `<tr>${cells.join('')}</tr>`;
  });
  return `<table><thead><tr>${headings.join('')}</tr></thead><tbody>${bodyRows.join('')}</tbody></table>`;
}

function renderStep(step: StepBlock, getPhotoUrl: GetPhotoUrl): string {
  const criticalBadge = step.criticalLabel
    ? `<p class="critical">${renderSymbol(CRITICAL_SYMBOL_PATH)}${escapeHtml(step.criticalLabel)}</p>`
    : '';
  return `<div class="step">
${renderText('h3', step.sectionTitle)}
${step.notes.map(renderNote).join('')}
<div class="row step-row">
${step.photo ? renderPhoto(step.photo, getPhotoUrl) : ''}
<div class="step-body">
<p><span class="step-number">${step.number}</span>${renderInlineText(step.text)}</p>
${criticalBadge}
${step.checklist.map((text) => renderText('p', text, 'check')).join('')}
</div></div></div>`;
}

/** The address is printed in full, because paper has no hyperlinks. */
function renderReference({ title, address, href }: ReferenceBlock): string {
  const link = href ? `<a href="${escapeHtml(href)}">${escapeHtml(address)}</a>` : escapeHtml(address);
  return `<p class="reference">${[escapeHtml(title), link].filter(Boolean).join('<br>')}</p>`;
}

export function renderBlock(block: Block, getPhotoUrl: GetPhotoUrl): string {
  switch (block.kind) {
    case 'paragraph':
      return renderText('p', block.text);
    case 'detail':
      return `<p class="detail">${renderText('span', block.label)}${renderInlineText(block.text)}</p>`;
    case 'columns': {
      const columns = block.columns.map(
        ({ heading, text }) =>
          `<div class="column">${renderText('h2', heading)}${renderText('p', text)}</div>`,
      );
      return columns.join('');
    }
    case 'ppe':
      return block.names.map(renderPpeItem).join('');
    case 'note':
      return renderNote(block);
    case 'table':
      return renderTable(block);
    case 'step':
      return renderStep(block, getPhotoUrl);
    case 'reference':
      return renderReference(block);
    case 'photoRow':
      return renderPhotoRow(block, getPhotoUrl);
  }
}

/** WebKit ignores `break-after: avoid`, so the heading shares the unbroken box of its first block. */
export function renderSection({ heading, blocks }: Section, getPhotoUrl: GetPhotoUrl): string {
  const blockHtmls = blocks.map((block, index) => {
    const html = (index === 0 ? renderText('h2', heading) : '') + renderBlock(block, getPhotoUrl);
    return FLOWING_BLOCK_KINDS.includes(block.kind) ? html : `<div class="unbroken">${html}</div>`;
  });
  return blockHtmls.join('\n');
}

export function renderBanner(banner: PrintModel['banner']): string {
  return banner
    ? `<p class="banner">${renderText('strong', banner.heading)}${renderInlineText(banner.text)}</p>`
    : '';
}

export function renderBody(model: PrintModel, getPhotoUrl: GetPhotoUrl): string {
  return [
    renderText('p', model.overline, 'overline'),
    renderText('h1', model.title),
    renderBanner(model.banner),
    ...model.sections.map((section) => renderSection(section, getPhotoUrl)),
    renderText('p', model.approvalRecord, 'approval-record'),
  ].join('\n');
}
