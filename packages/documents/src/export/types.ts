import type { CalendarDate, PaperSize, Photo, RevisionStatus, SopContent, ZonedTime } from '@sop/domain';

/** One revision of an SOP, with everything that its export prints. */
export interface ExportDocument {
  sopId: string;
  content: SopContent;
  workspaceName: string;
  revisionNumber: number;
  status: RevisionStatus;
  authorName: string;
  changeSummary: string;
  /** Null for content that was never approved, whatever its `status`. */
  approval: { approverName: string; time: ZonedTime; isSelfApproval: boolean; contentHash: string } | null;
  /** Not null exactly when `status` is "suspended". */
  suspensionReason: string | null;
  /** Null unless this is the revision in use. */
  nextReviewDate: CalendarDate | null;
  exportTime: ZonedTime;
}

export interface ExportProgress {
  stage: 'photos' | 'layout' | 'stamp';
  /** The completed part of the whole export, from 0 to 1. */
  fraction: number;
}

export interface ExportOptions {
  paperSize: PaperSize;
  /** Returns `photo` as a JPEG whose long edge is at most `maxEdgePx`. */
  loadPhoto(photo: Photo, maxEdgePx: number): Promise<Uint8Array>;
  onProgress?(progress: ExportProgress): void;
  /** Returns true after the user cancels. The export then rejects at its next stage or photo. */
  isCancelled?(): boolean;
}

/** Lengths are in points, 72 per inch. */
export interface PageLayout {
  width: number;
  height: number;
  margins: { top: number; right: number; bottom: number; left: number };
}

/** TrueType files of IBM Plex Sans (regular, bold) and IBM Plex Mono (regular). */
export interface ExportFonts {
  regular: Uint8Array;
  bold: Uint8Array;
  mono: Uint8Array;
}

export interface PdfExportOptions extends ExportOptions {
  fonts: ExportFonts;
  /** Prints self-contained `html`, whose `@page` rule matches `layout`, and returns the PDF. */
  renderPdf(html: string, layout: PageLayout): Promise<Uint8Array>;
}
