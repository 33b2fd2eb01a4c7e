import { getCacheKey } from '../models/catalogues';
import type { TemplateSummary } from '../models/templates';
import { api } from './api';
import { defineQuery } from './defineQuery';
import { tags, type Tag } from './tags';

interface TemplateRequest {
  templateId: string;
  /** Part of the cache key, because the template's dates depend on it. */
  today: string;
}

function getTags(): Tag[] {
  return [tags.preference(getCacheKey('templates'))];
}

export const { useGetTemplateQuery, useListTemplatesQuery } =
  api.injectEndpoints({
    endpoints: build => ({
      listTemplates: defineQuery<TemplateSummary[]>(build, {
        read: ({ templateService }) => templateService.listTemplates(),
        getTags,
      }),
      getTemplate: defineQuery(build, {
        read: ({ templateService }, { templateId }: TemplateRequest) =>
          templateService.getTemplate(templateId),
        getTags,
      }),
    }),
  });
