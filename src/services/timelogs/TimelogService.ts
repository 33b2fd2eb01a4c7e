import { indexById, splitIntoChunks } from '../../models/arrays';
import type { Timelog, TimelogBody } from '../../models/objectTypes/timelog';
import { yieldToEventLoop } from '../../models/operations';
import type { ObjectHeader } from '../../models/records';
import { ObjectRepository } from '../../repositories/ObjectRepository';
import { TimelogRepository } from '../../repositories/TimelogRepository';
import type { DataStore } from '../objects/DataStore';
import { startSession, stopSession } from './timelogSessions';

type TimerRule = typeof startSession;

/** A body can take 1 MB, so one read of many would block touches and other reads. */
const TIMELOGS_PER_READ = 10;

/** A session cannot end in the future, so every closed one ended by `updatedAt`. */
function mayHaveSessionsAfter(
  { summary, updatedAt }: ObjectHeader,
  startTime: number,
): boolean {
  return summary.runningSince !== undefined || updatedAt >= startTime;
}

function omitSessionsBefore(timelog: Timelog, startTime: number): Timelog {
  const sessions = timelog.body.sessions.filter(
    ({ end = Infinity }) => end > startTime,
  );
  return { ...timelog, body: { sessions } };
}

export class TimelogService {
  private readonly dataStore: DataStore;

  constructor(dataStore: DataStore) {
    this.dataStore = dataStore;
  }

  /** In title order. Omits the sessions that end by `startTime`, and may omit a timelog that has no others. */
  async listTimelogs(
    universeId: string,
    startTime: number = -Infinity,
  ): Promise<Timelog[]> {
    const headers = await this.dataStore.runRead(sql =>
      new TimelogRepository(sql).listHeaders(universeId),
    );
    const ids = headers
      .filter(header => mayHaveSessionsAfter(header, startTime))
      .map(header => header.id);

    const timelogs: Timelog[] = [];
    for (const chunkIds of splitIntoChunks(ids, TIMELOGS_PER_READ)) {
      if (timelogs.length > 0) {
        await yieldToEventLoop();
      }
      const objects = await this.dataStore.runRead(sql =>
        new ObjectRepository(sql).findByIds(chunkIds),
      );
      for (const timelog of objects as Timelog[]) {
        timelogs.push(omitSessionsBefore(timelog, startTime));
      }
    }
    const timelogsById = indexById(timelogs);
    return ids.flatMap(id => timelogsById.get(id) ?? []);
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
