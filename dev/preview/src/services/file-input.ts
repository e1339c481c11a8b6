/** Opens the browser's file chooser. Returns no files when the user cancels. */
export function chooseFiles(accept: string, isMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = accept;
  input.multiple = isMultiple;
  input.hidden = true;
  // A detached input can be garbage-collected before it fires an event.
  document.body.append(input);

  return new Promise((resolve) => {
    function resolveSelection(): void {
      input.remove();
      resolve(Array.from(input.files ?? []));
    }
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    input.click();
  });
}
