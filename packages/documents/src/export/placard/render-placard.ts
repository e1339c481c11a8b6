import { fitInFrame } from '@sop/domain';

import type { GetPhotoUrl } from '../model';
import { renderInlineText } from '../pdf/html';
import {
  renderBanner,
  renderBlock,
  renderPhoto,
  renderSection,
  renderTable,
  renderText,
} from '../pdf/render-body';
import { splitIntoRows } from '../split-into-rows';
import { joinParts } from '../text';
import type { Size } from '../theme';
import type { PlacardModel, PlacardSource } from './placard-model';
import {
  ENERGY_TAG_COLORS,
  LARGEST_SOURCE_PHOTO_BOX,
  PHOTO_AREA_WIDTH,
  PHOTO_TILE_GAP,
  type FrontPageFormat,
} from './style-sheet';

/** From Lucide (ISC licence). */
const LOCK_ICON =
  '<svg viewBox="0 0 24 24"><rect x="3" y="11" width="18" height="11" rx="2"/><path d="M7 11V7a5 5 0 0 1 10 0v4"/></svg>';
const MAX_LARGE_TITLE_LENGTH = 60;
const LATER_PAGE_FONT_SIZE = 10;

function renderBand({ workspaceName, title, equipment, sources }: PlacardModel): string {
  const names = [
    renderText('p', 'Lockout/tagout', 'kind'),
    renderText('h1', title, title.length > MAX_LARGE_TITLE_LENGTH ? 'long' : ''),
    renderText('p', joinParts([equipment, workspaceName])),
  ];
  const count = `<strong>${sources.length}</strong>energy source${sources.length === 1 ? '' : 's'}`;
  return `<table class="band"><tr><td class="lock">${LOCK_ICON}</td><td class="names">${names.join('')}</td><td class="count">${count}</td></tr></table>`;
}

function renderPrecautions({ notes, ppe }: PlacardModel, getPhotoUrl: GetPhotoUrl): string {
  const noteHtmls = notes.map((note) => renderBlock(note, getPhotoUrl));
  return `${noteHtmls.join('')}<div class="ppe"><strong>Required PPE</strong>${renderBlock(ppe, getPhotoUrl)}</div>`;
}

function renderControlTable({ controlTable }: PlacardModel): string {
  return `<div class="control unbroken">${renderTable(controlTable)}</div>`;
}

function renderTile(
  { label, type, typeLabel, photo }: PlacardSource,
  box: Size,
  getPhotoUrl: GetPhotoUrl,
): string {
  if (!photo) return '';
  const { width, height } = fitInFrame(photo, box, 'contain');
  const tag = `<p class="tile-tag" style="background: ${ENERGY_TAG_COLORS[type]}"><strong>${label}</strong>${typeLabel}</p>`;
  const image = renderPhoto({ ...photo, width, height }, () => getPhotoUrl(photo));
  return `${tag}<div class="tile-photo" style="height: ${box.height.toFixed(2)}pt">${image}</div>`;
}

function renderTiles(sources: PlacardSource[], format: FrontPageFormat, getPhotoUrl: GetPhotoUrl): string {
  const picturedSources = sources.filter(({ photo }) => photo !== null);
  const rowCount = Math.ceil(picturedSources.length / format.maxPhotosPerRow);
  if (rowCount === 0) return '';
  const columnCount = Math.ceil(picturedSources.length / rowCount);
  const width = Math.min(
    (PHOTO_AREA_WIDTH - (columnCount - 1) * PHOTO_TILE_GAP) / columnCount,
    LARGEST_SOURCE_PHOTO_BOX.width,
  );
  const tallestHeight = Math.max(
    ...picturedSources.map(({ photo }) => (photo ? (width * photo.height) / photo.width : 0)),
  );
  const box = { width, height: Math.min(format.photoAreaHeight / Math.min(rowCount, 2), tallestHeight) };
  const rows = splitIntoRows(picturedSources, columnCount).map((rowSources) => {
    const cells = rowSources.map((source) => `<td>${renderTile(source, box, getPhotoUrl)}</td>`);
    return `<table class="tiles"><tr>${cells.join('')}${'<td></td>'.repeat(columnCount - cells.length)}</tr></table>`;
  });
  return rows.join('');
}

function renderSourceTable(sources: PlacardSource[]): string {
  const rows = sources.map((source) => {
    const cells = [source.isolationPoint, source.method, source.verification].map((text) =>
      renderText('td', text),
    );
    return `<tr><th style="background: ${ENERGY_TAG_COLORS[source.type]}">${source.label}</th><td><strong>${source.typeLabel}</strong>${renderInlineText(source.magnitude)}</td>${cells.join('')}</tr>`;
  });
  const headings =
    '<th style="width: 8%">ID</th><th style="width: 16%">Energy</th><th>Isolation point</th><th>Method</th><th>Verification</th>';
  return `<table class="sources"><thead><tr>${headings}</tr></thead><tbody>${rows.join('')}</tbody></table>`;
}

export function renderFrontPage(
  placard: PlacardModel,
  format: FrontPageFormat,
  getPhotoUrl: GetPhotoUrl,
): string {
  const parts = [
    renderBand(placard),
    renderBanner(placard.banner),
    format.hasPrecautions
      ? renderPrecautions(placard, getPhotoUrl)
      : renderText(
          'p',
          'Before you start, read the safety notes and the required PPE on page 2.',
          'continued',
        ),
    renderTiles(placard.sources, format, getPhotoUrl),
    renderSourceTable(placard.sources),
    format.hasPrecautions ? renderControlTable(placard) : '',
  ];
  return `<div class="front" style="font-size: ${format.fontSize}pt">${parts.join('')}</div>`;
}

/** Returns the steps, after whatever `format` leaves off the front page. */
export function renderLaterPages(
  placard: PlacardModel,
  format: FrontPageFormat,
  getPhotoUrl: GetPhotoUrl,
): string {
  const movedParts = format.hasPrecautions
    ? ''
    : `<div class="front" style="font-size: ${LATER_PAGE_FONT_SIZE}pt">${renderPrecautions(placard, getPhotoUrl)}${renderControlTable(placard)}</div>`;
  const sections = [{ heading: null, blocks: placard.details }, ...placard.stepSections];
  return `<div class="later">${movedParts}${sections.map((section) => renderSection(section, getPhotoUrl)).join('')}</div>`;
}
