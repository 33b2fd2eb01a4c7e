import type { LinkSource } from '../../models/links';
import type { Clock } from '../../platform/Clock';
import type { IdGenerator } from '../../platform/IdGenerator';
import type { DataStore } from '../objects/DataStore';
import {
  buildObject,
  createBaseRecord,
  type NewObjectInput,
} from '../objects/recordFactory';
import { DraftWriter } from './DraftWriter';
import { EditingSession } from './EditingSession';

export type SessionTarget =
  | { objectId: string }
  | { newObject: NewObjectInput & { linkSource?: LinkSource } };

export interface SessionHandle {
  session: EditingSession;
  /** Loads the object and follows external writes. Returns the function that saves and closes the session. */
  openSession: () => () => Promise<void>;
}

export class EditingService {
  private readonly dataStore: DataStore;
  private readonly clock: Clock;
  private readonly idGenerator: IdGenerator;
  /** One entry per opening, because a session can reopen before it has finished closing. */
  private readonly openEntries = new Set<{ session: EditingSession }>();

  constructor(dataStore: DataStore, clock: Clock, idGenerator: IdGenerator) {
    this.dataStore = dataStore;
    this.clock = clock;
    this.idGenerator = idGenerator;
  }

  /** Has no side effects, so a component may call it while rendering. */
  createSession(target: SessionTarget): SessionHandle {
    const isNew = 'newObject' in target;
    const objectId = isNew ? this.idGenerator.createId() : target.objectId;
    const newObject = isNew
      ? buildObject(
          createBaseRecord(objectId, this.clock.getTime()),
          target.newObject,
        )
      : null;
    const linkSource = isNew ? target.newObject.linkSource : undefined;
    const writer = new DraftWriter(this.dataStore, objectId, linkSource);
    const session = new EditingSession(writer, this.clock, newObject);
    return { session, openSession: () => this.openSession(session, writer) };
  }

  /** Saves the drafts of all open sessions. One that fails stays in its session, which reports the error. */
  async flushPendingWrites(): Promise<void> {
    await Promise.all(
      [...this.openEntries].map(({ session }) => session.flushDraft()),
    );
  }

  /** The images that open sessions can still store. It must be called outside a transaction. */
  async listAssetKeys(): Promise<string[]> {
    const keysBySession = await Promise.all(
      [...this.openEntries].map(({ session }) => session.listAssetKeys()),
    );
    return keysBySession.flat();
  }

  /** Abandons the unsaved edits of all open sessions. */
  discardPendingWrites(): void {
    this.openEntries.forEach(({ session }) => session.discardDraft());
  }

  private openSession(
    session: EditingSession,
    writer: DraftWriter,
  ): () => Promise<void> {
    const entry = { session };
    this.openEntries.add(entry);
    const unsubscribe = writer.subscribeToExternalWrites(() =>
      session.loadObject(),
    );
    session.loadObject();
    // A new object that starts with a title is stored at once.
    session.flushDraft();

    return async () => {
      unsubscribe();
      await session.flushDraft();
      this.openEntries.delete(entry);
      await session.undoneRows.purgeRows(this.dataStore);
    };
  }
}
