/** The labels of a document control block. */
const LABEL_PATTERNS = {
  title:
    /^(?:(?:document|doc\.?|procedure|sop|job|task|work instruction) )?(?:title|name)$|^(?:subject|task|job|operation|job ?\/ ?task|task ?\/ ?job)$/,
  documentNumber:
    /^(?:(?:document|doc|procedure|proc|sop|wi|swp|swms|jsa|jha|loto|form|work instruction|control)\.? ?(?:(?:control|ref\.?) )?(?:no|nr|number|num|#|id|code|ref|reference)\.?|code|number|ref\.?|sop|doc|document)$/,
  revisionLabel:
    /^(?:(?:document|doc\.?|sop|current) )?(?:rev|revision|version|ver|issue)\.?(?: ?(?:no|number|#|level))?\.?$/,
  equipment: /^(?:equipment|machine|asset|machine\/equipment|equipment\/machine)(?: (?:name|description))?$/,
};
const OTHER_LABEL_PATTERN =
  /^(?:.{0,20}\b(?:date|by|on|due)|effective|author|owner|approver|department|dept\.?|location|area|site|page|supersedes|status|category|frequency|est\. time|duration)$/;

export type ControlField = keyof typeof LABEL_PATTERNS;
const CONTROL_FIELDS: ControlField[] = ['title', 'documentNumber', 'revisionLabel', 'equipment'];

function normalizeLabel(label: string): string {
  return label
    .toLowerCase()
    .replace(/[\s_]+/g, ' ')
    .replace(/:$/, '')
    .trim();
}

export function getControlField(label: string): ControlField | undefined {
  const name = normalizeLabel(label);
  // A bare "Name" asks for a person's name.
  return name === 'name' ? undefined : CONTROL_FIELDS.find((field) => LABEL_PATTERNS[field].test(name));
}

export function isControlLabel(label: string): boolean {
  return getControlField(label) !== undefined || OTHER_LABEL_PATTERN.test(normalizeLabel(label));
}
