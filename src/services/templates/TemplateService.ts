import { toByteArray } from 'base64-js';
import { BUNDLED_TEMPLATES } from '../../../content/templates';
import { RecordNotFoundError } from '../../models/errors';
import type { Universe } from '../../models/records';
import {
  templateSchema,
  type Template,
  type TemplatePayload,
  type TemplateSummary,
} from '../../models/templates';
import type { Clock } from '../../platform/Clock';
import type { AssetService } from '../assets/AssetService';
import type { CatalogueService } from '../catalogues/CatalogueService';
import type { DataStore } from '../objects/DataStore';
import { copyUniverse, type UniverseSource } from '../universes/universeCopy';
import { shiftDates } from './shiftDates';

interface TemplateDependencies {
  assetService: AssetService;
  catalogueService: CatalogueService;
  clock: Clock;
  dataStore: DataStore;
}

function createUniverseSource({
  universe,
  objectTypes,
  objects,
  links,
  automations,
  savedQueries,
}: TemplatePayload): UniverseSource {
  return {
    universe,
    customTypes: objectTypes,
    automations,
    savedQueries,
    objectCount: objects.length,
    objectIds: objects.map(object => object.id),
    forEachPage: visitPage => visitPage({ objects, links }),
  };
}

export class TemplateService {
  constructor(private readonly dependencies: TemplateDependencies) {}

  async listTemplates(): Promise<TemplateSummary[]> {
    const templates = await this.loadTemplates();
    return templates.map(
      ({
        id,
        name,
        description,
        illustration,
        color,
        featuredTypeIds,
        payload,
      }) => ({
        id,
        name,
        description,
        illustration,
        color,
        featuredTypeIds,
        objectCount: payload.objects.length,
      }),
    );
  }

  /** Returns the template with its dates relative to today. */
  async getTemplate(templateId: string): Promise<Template> {
    const templates = await this.loadTemplates();
    const template = templates.find(({ id }) => id === templateId);
    if (template === undefined) {
      throw new RecordNotFoundError('template', templateId);
    }
    const currentTime = this.dependencies.clock.getTime();
    return { ...template, payload: shiftDates(template.payload, currentTime) };
  }

  /** Stores all of the template or nothing. Throws `FreeLimitError` at a limit. */
  async createUniverse(templateId: string, name: string): Promise<Universe> {
    const { assetService, dataStore } = this.dependencies;
    const { payload, images } = await this.getTemplate(templateId);
    return assetService.runWithRestoredAssets(
      new Set(Object.keys(images)),
      async restoreImage => {
        for (const [assetKey, base64] of Object.entries(images)) {
          await restoreImage(assetKey, async () => toByteArray(base64));
        }
        return dataStore.runWrite(transaction =>
          copyUniverse(transaction, createUniverseSource(payload), name),
        );
      },
    );
  }

  /** Metro inlines named imports, so the payloads and their schema load on the first call. */
  private loadTemplates(): Promise<Template[]> {
    return this.dependencies.catalogueService.listEntries({
      name: 'templates',
      entrySchema: templateSchema,
      loadBundledEntries: () => BUNDLED_TEMPLATES,
    });
  }
}
