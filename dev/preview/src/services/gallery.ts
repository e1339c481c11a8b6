import type { Gallery } from '@sop/mobile/services';

function pickImages(maxCount: number): Promise<string[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = maxCount > 1;
  input.hidden = true;
  // A detached input can be garbage-collected before it fires an event.
  document.body.append(input);

  return new Promise((resolve) => {
    function resolveSelection(): void {
      const files = Array.from(input.files ?? []).slice(0, maxCount);
      input.remove();
      resolve(files.map((file) => URL.createObjectURL(file)));
    }
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    input.click();
  });
}

export const gallery: Gallery = { pickImages };
