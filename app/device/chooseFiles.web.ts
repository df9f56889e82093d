/** The browser's file dialog. None when the user cancels. */
export const chooseFiles = (
  options: {accept?: string; multiple?: boolean} = {},
) =>
  new Promise<File[]>(resolve => {
    const input = Object.assign(document.createElement('input'), options);
    input.type = 'file';
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
