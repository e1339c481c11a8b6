const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** Escapes `text` for an element's content or a double-quoted attribute. */
export function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => ENTITIES[character] ?? character);
}

/** A browser breaks a line after a hyphen, which would divide "DS-12" or take the sign from "-10". */
const HYPHENATED_NUMBER_PATTERN = /[-–]\d|\d[-–]/;

/** Escapes `text` for an element's content, and keeps each tag, range and negative number on one line. */
export function renderInlineText(text: string): string {
  return escapeHtml(text).replace(/\S+/g, (word) =>
    HYPHENATED_NUMBER_PATTERN.test(word) ? `<bdi class="term">${word}</bdi>` : word,
  );
}

/** The policy stops the web view from running a script or loading anything from a network. */
export function renderHtmlPage(styleSheet: string, bodyHtml: string): string {
  return `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'">
<style>${styleSheet}</style>
</head>
<body>${bodyHtml}</body>
</html>`;
}
