/** Opens the browser's file chooser. Resolves an empty array when the user cancels. */
export async function chooseFiles(options: {
  accept?: string;
  multiple?: boolean;
  /** Chooses a directory, and resolves to all files below it. */
  webkitdirectory?: boolean;
}): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), options);
  input.type = 'file';
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Array.from(input.files ?? []);
}
