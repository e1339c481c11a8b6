import { formatSubscript, formatSuperscript } from '../script-text';
import { findChild, getChildValue, type XmlElement } from './xml';

function addParentheses(text: string): string {
  return /^[\p{L}\d.]*$/u.test(text) ? text : `(${text})`;
}

/** Returns an Office Math element as one line of text with the same value. */
export function formatEquation(element: XmlElement | undefined): string {
  if (!element) return '';
  const formatChild = (name: string): string => formatEquation(findChild(element, name));
  const getOption = (name: string): string | undefined =>
    getChildValue(findChild(element, `${element.name}Pr`), name);
  const formatChildren = (separator: string): string =>
    element.children.map(formatEquation).filter(Boolean).join(separator);

  switch (element.name) {
    case 't':
      return element.text;
    case 'del':
      return '';
    case 'f':
      return `(${addParentheses(formatChild('num'))}/${addParentheses(formatChild('den'))})`;
    case 'sup':
    case 'deg':
      return formatSuperscript(formatChildren(''));
    case 'sub':
      return formatSubscript(formatChildren(''));
    case 'rad':
      return `${formatChild('deg')}√(${formatChild('e')})`;
    case 'nary':
      return `${getOption('chr') ?? '∫'}${formatChildren(' ')}`;
    case 'd':
      return `${getOption('begChr') ?? '('}${formatChildren(getOption('sepChr') ?? '|')}${getOption('endChr') ?? ')'}`;
    case 'func':
    case 'mr':
      return formatChildren(' ');
    case 'm':
    case 'eqArr':
    case 'oMathPara':
      return formatChildren('; ');
    default:
      return formatChildren('');
  }
}
