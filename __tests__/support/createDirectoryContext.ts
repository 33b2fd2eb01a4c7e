import { MemoryServer } from '../../dev/memoryServer/MemoryServer';
import { createTestDevice, EMAIL } from './createSyncContext';

export const DIRECTORY = { name: 'Notes', handle: 'Notes' };

/** Two devices that have synced the universe "Studio" and the note "Draft" through the directory "Notes". */
export async function createDirectoryContext() {
  const server = new MemoryServer();
  const files = new Map<string, Uint8Array>();

  async function addDevice(email = EMAIL) {
    const device = await createTestDevice(server);
    device.platform.externalStorage.files = files;
    await device.syncService.setDirectory(DIRECTORY);
    await device.signIn(email);
    await device.syncNow();
    return device;
  }

  const phone = await addDevice();
  const { id: universeId } = await phone.createUniverse('Studio');
  const createNote = (title: string) =>
    phone.objectService.createObject({ universeId, typeId: 'note', title });
  const note = await createNote('Draft');
  await phone.syncNow();
  const tablet = await addDevice();
  // The tablet's edits are the later ones.
  tablet.clock.advanceTime(2000);

  const getNewestKey = () => [...files.keys()].at(-1);

  /** Renames the note on the phone, and returns the key of the change file. */
  async function pushTitle(title: string) {
    await phone.renameObject(note.id, title);
    await phone.syncNow();
    return getNewestKey();
  }

  return {
    server,
    files,
    phone,
    tablet,
    note,
    addDevice,
    createNote,
    getNewestKey,
    pushTitle,
  };
}
