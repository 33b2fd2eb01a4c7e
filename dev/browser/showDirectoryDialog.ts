import './directoryDialog.css';

export const COMPUTER_OPTION = 'computer';

const DIALOG_MARKUP = `
<form method="dialog">
  <h2>Select a folder</h2>
  <button value="Documents">Documents</button>
  <button value="Nextcloud">Nextcloud</button>
  <button value="Shared with the ceramics studio and family">Shared with the ceramics studio and family</button>
  <button value="${COMPUTER_OPTION}">Copy of a folder on this computer…</button>
  <button value="">Cancel</button>
</form>`;

/** Stands in for the phone's directory picker. Resolves to a name, `COMPUTER_OPTION`, or null when cancelled. */
export function showDirectoryDialog(): Promise<string | null> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.className = 'directory-dialog';
  dialog.innerHTML = DIALOG_MARKUP;
  dialog.showModal();
  return new Promise(resolve => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue || null);
    };
  });
}
