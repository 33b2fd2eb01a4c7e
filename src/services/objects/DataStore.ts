import type { Database, SqlOperation } from '../../database/Database';
import type { ChangeSet } from '../../models/ChangeSet';
import type { Clock } from '../../platform/Clock';
import type { IdGenerator } from '../../platform/IdGenerator';
import { trackAddedDependencies } from '../links/bodyDependencies';
import { WriteTransaction } from './WriteTransaction';

export type ChangeListener = (changes: ChangeSet) => void;

interface DataStoreDependencies {
  database: Database;
  clock: Clock;
  idGenerator: IdGenerator;
  deviceId: string;
}

/**
 * The services' access to the database. Operations run one at a time, so one
 * must not await another: code that callers combine takes the transaction as a parameter.
 */
export class DataStore {
  private readonly dependencies: DataStoreDependencies;
  private readonly listeners = new Set<ChangeListener>();

  constructor(dependencies: DataStoreDependencies) {
    this.dependencies = dependencies;
  }

  setDeviceId(deviceId: string): void {
    this.dependencies.deviceId = deviceId;
  }

  runRead<Result>(operation: SqlOperation<Result>): Promise<Result> {
    return this.dependencies.database.runExclusive(operation);
  }

  /** Commits all of the operation's writes, or none if it throws, closes a dependency cycle or passes a free limit. */
  async runWrite<Result>(
    operation: (transaction: WriteTransaction) => Promise<Result>,
  ): Promise<Result> {
    const { database, clock, idGenerator, deviceId } = this.dependencies;
    const outcome = await database.runTransaction(async sql => {
      const transaction = new WriteTransaction({
        sql,
        idGenerator,
        deviceId,
        currentTime: clock.getTime(),
      });
      const assertNoNewCycles = trackAddedDependencies(transaction);
      const result = await operation(transaction);
      await assertNoNewCycles();
      await transaction.assertFreeLimits();
      return { result, changes: transaction.changes };
    });
    this.listeners.forEach(listener => listener(outcome.changes));
    return outcome.result;
  }

  /** Calls `listener` after each commit. Returns the function that unsubscribes it. */
  subscribeToChanges(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }
}
