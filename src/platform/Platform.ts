import type { Clock } from './Clock';
import type { IdGenerator } from './IdGenerator';
import type { SecureStorage } from './SecureStorage';
import type { SqlDriver } from './SqlDriver';

/** The device capabilities that the app uses. The entry point passes them in. */
export interface Platform {
  clock: Clock;
  idGenerator: IdGenerator;
  secureStorage: SecureStorage;
  sqlDriver: SqlDriver;
}
