export function getElement<Type extends HTMLElement>(selector: string, type: new () => Type): Type {
  const element = document.querySelector(selector);
  if (!(element instanceof type)) throw new Error(`selector "${selector}" matches no ${type.name}`);
  return element;
}

export function createLink(url: string, text: string): HTMLAnchorElement {
  return Object.assign(document.createElement('a'), { href: url, textContent: text, target: '_blank' });
}
