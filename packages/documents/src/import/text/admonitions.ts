/** MkDocs: `!!! danger "Title"`, with an indented body. */
const INDENTED_START_PATTERN = /^(\s*)(?:!!!|\?\?\?\+?) +(\w+)(?: +"?(.*?)"?)?$/;
/** GitBook and Docusaurus: the body runs to a closing line. */
const FENCED_START_PATTERN = /^(\s*)(?:\{% hint style=["“](\w+)["”] %\}|::: ?(\w+) ?(.*))$/;
const FENCED_END_PATTERN = /^\s*(?:\{% endhint %\}|:::)$/;
/** GitHub: `> [!WARNING]`. */
const ALERT_PATTERN = /^(\s*> ?)\[!(\w+)\]/;
const BODY_INDENT_PATTERN = /^(?: {1,4}|\t)/;

interface Admonition {
  indent: string;
  isFenced: boolean;
}

function formatLabel(type: string, title = ''): string {
  return `${type.charAt(0).toUpperCase()}${type.slice(1).toLowerCase()}: ${title}`;
}

function isInside(line: string, { indent, isFenced }: Admonition): boolean {
  return isFenced || line === '' || line.search(/\S/) > indent.length;
}

/** Rewrites the admonitions of Markdown dialects as block quotes that start with their signal word. */
export function convertAdmonitions(markdown: string): string {
  const lines: string[] = [];
  let open: Admonition | null = null;
  for (const line of markdown.split('\n').map((text) => text.trimEnd())) {
    if (open && !isInside(line, open)) {
      open = null;
      lines.push('');
    }
    if (open?.isFenced && FENCED_END_PATTERN.test(line)) {
      open = null;
      lines.push('');
      continue;
    }
    if (open) {
      // The reader converts a nested admonition when it reads the quote.
      const body = line.startsWith(open.indent) ? line.slice(open.indent.length) : line;
      lines.push(`${open.indent}> ${open.isFenced ? body : body.replace(BODY_INDENT_PATTERN, '')}`);
      continue;
    }
    const indented = INDENTED_START_PATTERN.exec(line);
    const fenced = FENCED_START_PATTERN.exec(line);
    const [indent = '', type, title] =
      (indented ?? fenced)?.slice(1).filter((group) => group !== undefined) ?? [];
    if (type) {
      open = { indent, isFenced: fenced !== null };
      lines.push('', `${indent}> ${formatLabel(type, title)}`, `${indent}>`);
    } else {
      lines.push(
        line.replace(ALERT_PATTERN, (_, quote: string, alert: string) => quote + formatLabel(alert)),
      );
    }
  }
  return lines.join('\n');
}
