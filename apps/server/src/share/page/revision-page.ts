import { createPrintModel, escapeHtml, renderBody, renderQrCode, type PrintModel } from '@sop/documents/html';
import { formatZonedDateTime } from '@sop/domain';

import type { SharedRevision } from '../shared-revision';
import { renderFrame, renderIcon } from './frame';

function renderToolbar({ marks }: PrintModel, token: string): string {
  const statusIcon = renderIcon(marks.isWithdrawn ? 'alert' : 'approved');
  return `<header class="toolbar">
<p class="status${marks.isWithdrawn ? ' withdrawn' : ''}">${statusIcon}${marks.statusAndRevision}</p>
<button class="button" id="print" type="button">${renderIcon('printer')}<span class="long-label">Print</span></button>
<a class="button primary" href="${token}/document.docx">${renderIcon('download')}<span><span class="long-label">Download </span>DOCX</span></a>
</header>`;
}

/** URLs are relative to `/share/<token>`, so the server may be published under a path. */
export function renderRevisionPage({ token, expiresAtMs, document }: SharedRevision): string {
  const model = createPrintModel(document);
  const { identifier, statusAndRevision, footer, watermark, link } = model.marks;
  const expiry = { ...document.exportTime, timeMs: expiresAtMs };
  return renderFrame(
    `${identifier} · ${statusAndRevision}`,
    `${renderToolbar(model, token)}
<main class="sheet">
<div class="print-header"><p>${escapeHtml(identifier)}<strong>${statusAndRevision}</strong>${link === null ? '' : renderQrCode(link)}</p></div>
<article>${renderBody(model, ({ source }) => `${token}/photos/${source.mediaId}.jpg`)}</article>
<div class="print-footer"><p>${footer}</p></div>
</main>
${watermark ? `<p class="watermark">${watermark}</p>` : ''}
<footer class="link-note">Shared from SOP Builder, read-only. This link works until ${formatZonedDateTime(expiry)}. Reload the page before you start work, to check that this revision is still current.</footer>`,
  );
}
