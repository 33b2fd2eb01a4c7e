import type { ApiClient } from '../../api/ApiClient';
import { ApiError } from '../../api/ApiError';
import type { Session } from '../../api/HttpClient';
import {
  CATALOGUE_NAMES,
  createCachePreference,
  type Catalogue,
  type CatalogueName,
} from '../../models/catalogues';
import { MILLISECONDS_PER_HOUR } from '../../models/durations';
import type { Clock } from '../../platform/Clock';
import type { NetworkStatus } from '../../platform/NetworkStatus';
import type { AccountService } from '../account/AccountService';
import type { PreferenceService } from '../preferences/PreferenceService';

const REFRESH_INTERVAL_MS = 6 * MILLISECONDS_PER_HOUR;

// Android cannot read a row over 2 MB, and a UTF-16 code unit takes up to 3 bytes.
const MAX_CACHE_LENGTH = 600_000;

interface CatalogueDependencies {
  accountService: AccountService;
  apiClient: ApiClient;
  clock: Clock;
  networkStatus: NetworkStatus;
  preferenceService: PreferenceService;
}

/** The templates and tutorials: those in the app, updated from the server while signed in. */
export class CatalogueService {
  private readonly refreshTimes = new Map<CatalogueName, number>();

  constructor(private readonly dependencies: CatalogueDependencies) {}

  /** The server's valid entries, then the bundled entries with other ids. Makes no request. */
  async listEntries<Entry extends { id: string }>(
    catalogue: Catalogue<Entry>,
  ): Promise<Entry[]> {
    const cachedEntries = await this.readCache(catalogue.name);
    const entriesById = new Map<string, Entry>();
    for (const entry of [...cachedEntries, ...catalogue.loadBundledEntries()]) {
      const result = catalogue.entrySchema.safeParse(entry);
      if (result.success && !entriesById.has(result.data.id)) {
        entriesById.set(result.data.id, result.data);
      }
    }
    return [...entriesById.values()];
  }

  /** Signed out, it empties the caches, because their entries can refer to files on the server. */
  async refreshCatalogues(): Promise<void> {
    for (const name of CATALOGUE_NAMES) {
      const session = this.dependencies.accountService.getSession();
      if (session === null) {
        this.refreshTimes.delete(name);
        await this.writeCache(name, []);
      } else if (this.shouldDownload(name)) {
        await this.downloadCatalogue(name, session);
      }
    }
  }

  private shouldDownload(name: CatalogueName): boolean {
    const { clock, networkStatus } = this.dependencies;
    const ageMs = clock.getTime() - (this.refreshTimes.get(name) ?? -Infinity);
    return networkStatus.isOnline() && ageMs >= REFRESH_INTERVAL_MS;
  }

  /** A failed request keeps the cache, and the next refresh repeats it. */
  private async downloadCatalogue(
    name: CatalogueName,
    session: Session,
  ): Promise<void> {
    const { accountService, apiClient, clock } = this.dependencies;
    try {
      const entries = await apiClient.getCatalogue(name, session);
      if (accountService.getSession() !== null) {
        await this.writeCache(name, entries);
        this.refreshTimes.set(name, clock.getTime());
      }
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
    }
  }

  private readCache(name: CatalogueName): Promise<unknown[]> {
    return this.dependencies.preferenceService.getPreference(
      createCachePreference(name),
    );
  }

  private async writeCache(
    name: CatalogueName,
    entries: unknown[],
  ): Promise<void> {
    const json = JSON.stringify(entries);
    const isChanged = json !== JSON.stringify(await this.readCache(name));
    if (isChanged && json.length <= MAX_CACHE_LENGTH) {
      await this.dependencies.preferenceService.setPreference(
        createCachePreference(name),
        entries,
      );
    }
  }
}
