import { fromByteArray } from 'base64-js';
import { loadBundledTutorials } from '../../../content/tutorials';
import type { ApiClient } from '../../api/ApiClient';
import type { Catalogue } from '../../models/catalogues';
import {
  tutorialEntrySchema,
  tutorialProgressPreference,
  type Tutorial,
  type TutorialEntry,
  type TutorialProgress,
} from '../../models/tutorials';
import type { BundledVideos } from '../../platform/BundledVideos';
import { PreferenceRepository } from '../../repositories/PreferenceRepository';
import type { CatalogueService } from '../catalogues/CatalogueService';
import type { DataStore } from '../objects/DataStore';

const tutorialCatalogue: Catalogue<TutorialEntry> = {
  name: 'tutorials',
  entrySchema: tutorialEntrySchema,
  loadBundledEntries: loadBundledTutorials,
};

export class TutorialService {
  constructor(
    private readonly dataStore: DataStore,
    private readonly catalogueService: CatalogueService,
    private readonly bundledVideos: BundledVideos,
    private readonly apiClient: ApiClient,
  ) {}

  async listTutorials(): Promise<Tutorial[]> {
    const entries = await this.catalogueService.listEntries(tutorialCatalogue);
    const { watchedIds, dismissedIds } = await this.dataStore.runRead(sql =>
      new PreferenceRepository(sql).getValue(tutorialProgressPreference),
    );
    return entries.map(entry => ({
      ...entry,
      watched: watchedIds.includes(entry.id),
      isHintDismissed: dismissedIds.includes(entry.id),
    }));
  }

  markWatched(tutorialId: string): Promise<void> {
    return this.addToProgress('watchedIds', tutorialId);
  }

  dismissHint(tutorialId: string): Promise<void> {
    return this.addToProgress('dismissedIds', tutorialId);
  }

  /** Resolves to the MP4 as base64. Only a video that is not in the app needs the network. */
  async loadVideo(videoUrl: string): Promise<string> {
    const base64 = await this.bundledVideos.readVideo(videoUrl);
    return base64 ?? fromByteArray(await this.apiClient.downloadFile(videoUrl));
  }

  private addToProgress(
    key: keyof TutorialProgress,
    tutorialId: string,
  ): Promise<void> {
    return this.dataStore.runWrite(async transaction => {
      const progress = await new PreferenceRepository(transaction.sql).getValue(
        tutorialProgressPreference,
      );
      if (!progress[key].includes(tutorialId)) {
        await transaction.savePreference(tutorialProgressPreference, {
          ...progress,
          [key]: [...progress[key], tutorialId],
        });
      }
    });
  }
}
