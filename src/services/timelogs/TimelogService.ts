import type { Timelog, TimelogBody } from '../../models/objectTypes/timelog';
import type { ObjectHeader } from '../../models/records';
import { TimelogRepository } from '../../repositories/TimelogRepository';
import type { DataStore } from '../objects/DataStore';
import { startSession, stopSession } from './timelogSessions';

type TimerRule = typeof startSession;

export class TimelogService {
  private readonly dataStore: DataStore;

  constructor(dataStore: DataStore) {
    this.dataStore = dataStore;
  }

  /** With their sessions, in title order. */
  listTimelogs(universeId: string): Promise<Timelog[]> {
    return this.dataStore.runRead(sql =>
      new TimelogRepository(sql).listTimelogs(universeId),
    );
  }

  listRunningTimelogs(universeId: string): Promise<ObjectHeader[]> {
    return this.dataStore.runRead(sql =>
      new TimelogRepository(sql).listRunningHeaders(universeId),
    );
  }

  startTimelog(objectId: string): Promise<void> {
    return this.applyRule(objectId, startSession);
  }

  stopTimelog(objectId: string): Promise<void> {
    return this.applyRule(objectId, stopSession);
  }

  private applyRule(objectId: string, rule: TimerRule): Promise<void> {
    return this.dataStore.runWrite(async transaction => {
      const timelog = await transaction.getLiveObject<TimelogBody>(objectId);
      const body = rule(
        timelog.body,
        transaction.currentTime,
        transaction.createId(),
      );
      if (body !== timelog.body) {
        await transaction.saveObjects([{ ...timelog, body }]);
      }
    });
  }
}
