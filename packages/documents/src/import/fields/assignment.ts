import type { ImportedContent } from '@sop/domain';

import type { Paragraph } from '../blocks';

/** The state of one extraction. The text of a paragraph that is not in `assigned` stays unassigned. */
export interface Assignment {
  content: ImportedContent;
  /** The paragraphs whose whole text is in `content`. */
  assigned: Set<Paragraph>;
  /** The step that each paragraph belongs to. */
  stepIndexes: Map<Paragraph, number>;
}
