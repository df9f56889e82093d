export const pickPhotos = (limit = 1) =>
  new Promise<string[]>(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    // Naming the types makes Safari convert HEIC, which the server cannot read.
    input.accept = 'image/jpeg,image/png,image/webp';
    input.multiple = limit > 1;
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        Array.from(input.files ?? [])
          .slice(0, limit)
          .map(file => URL.createObjectURL(file)),
      );
    input.click();
  });
