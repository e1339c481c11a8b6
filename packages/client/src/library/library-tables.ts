import type { CalendarDate, DocumentType, RevisionStatus } from '@sop/domain';
import type { Generated } from 'kysely';

import type { SqlBoolean } from '../database/tables';

export type SopLocation = 'library' | 'archive' | 'trash';

export interface LibraryTables {
  libraryRows: {
    rowId: Generated<number>;
    sopId: string;
    location: SopLocation;
    title: string;
    titleSortKey: string;
    code: string;
    codeSortKey: string;
    documentType: DocumentType;
    categoryId: string | null;
    status: RevisionStatus;
    revisionNumber: number;
    approvedRevisionNumber: number | null;
    isSuspended: SqlBoolean;
    thumbnailJson: string | null;
    updatedAtMs: number;
    deletedAtMs: number | null;
    approvedRevisionId: string | null;
    approvedContentHash: string | null;
    /** The fields of `NextReview`. The dates are null unless the SOP is approved and in the Library. */
    reviewDueDate: CalendarDate | null;
    reviewStartDate: CalendarDate | null;
    isRevisionNeeded: SqlBoolean;
    /** Triggers keep it true while the member has not signed the revision in use. */
    isUnsigned: Generated<SqlBoolean>;
  };
  libraryTags: { sopId: string; normalizedTag: string; tag: string };
  sopCodes: { normalizedCode: string; sopId: string; isReserved: SqlBoolean };
  searchIndex: { rowid: number; header: string; body: string };
}
