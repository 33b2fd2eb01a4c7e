import { createNodePlatform } from '../../dev/node/createNodePlatform';
import type { Entitlement } from '../../src/models/limits';
import { entitlementPreference } from '../../src/models/preferences';
import type { Platform } from '../../src/platform/Platform';
import type { SqlValue } from '../../src/platform/SqlDriver';
import { createServices } from '../../src/services/createServices';
import {
  buildObject,
  type NewObjectInput,
} from '../../src/services/objects/recordFactory';
import { createTestSqlDriver } from './createTestSqlDriver';

export const START_TIME = Date.parse('2027-03-05T12:00:00.000Z');

interface TestContextOptions {
  entitlement?: Entitlement;
  platform?: Partial<Platform>;
}

function createTestClock() {
  let currentTime = START_TIME;
  return {
    getTime: () => currentTime,
    setTime: (time: number) => {
      currentTime = time;
    },
    advanceTime: (milliseconds: number) => {
      currentTime += milliseconds;
    },
  };
}

/** The app's services over an empty SQLite 3.22 database, with a clock that stands still. */
export async function createEmptyTestContext(options: TestContextOptions = {}) {
  const sqlDriver = createTestSqlDriver();
  const clock = createTestClock();
  const platform = {
    ...createNodePlatform(sqlDriver),
    clock,
    ...options.platform,
  };
  const services = await createServices(platform);
  const { dataStore, preferenceService } = services;
  await preferenceService.setPreference(
    entitlementPreference,
    options.entitlement ?? 'free',
  );

  function createUniverse(name: string) {
    return dataStore.runWrite(async transaction => {
      const [universe] = await transaction.saveUniverses([
        { ...transaction.createBaseRecord(), name, hideUnusedTypes: false },
      ]);
      return universe;
    });
  }

  function selectRows(statement: string, parameters: SqlValue[] = []) {
    return dataStore.runRead(sql => sql.selectRows(statement, parameters));
  }

  return { ...services, services, platform, clock, createUniverse, selectRows };
}

/** A test context with one universe, "Studio", in which its helpers create objects. */
export async function createTestContext(options: TestContextOptions = {}) {
  const context = await createEmptyTestContext(options);
  const universe = await context.createUniverse('Studio');

  function createObject(
    typeId: string,
    title: string,
    input: Partial<NewObjectInput> = {},
  ) {
    return context.objectService.createObject({
      universeId: universe.id,
      typeId,
      title,
      ...input,
    });
  }

  /** Creates objects titled "Object 1", "Object 2" and so on, in one transaction. */
  function createObjects(
    typeId: string,
    count: number,
    universeId = universe.id,
  ) {
    return context.dataStore.runWrite(transaction =>
      transaction.saveObjects(
        Array.from({ length: count }, (_, index) =>
          buildObject(transaction.createBaseRecord(), {
            universeId,
            typeId,
            title: `Object ${index + 1}`,
          }),
        ),
      ),
    );
  }

  /** Sets `deletedAt` on this object only. */
  function deleteObject(objectId: string) {
    return context.objectService.updateObject(objectId, object => ({
      ...object,
      deletedAt: context.clock.getTime(),
    }));
  }

  return { ...context, universe, createObject, createObjects, deleteObject };
}

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;
