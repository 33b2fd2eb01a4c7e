import { getCacheKey } from '../models/catalogues';
import { tutorialProgressPreference, type Tutorial } from '../models/tutorials';
import { api } from './api';
import { defineQuery } from './defineQuery';
import { tags } from './tags';

export const { useListTutorialsQuery, useLoadTutorialVideoQuery } =
  api.injectEndpoints({
    endpoints: build => ({
      listTutorials: defineQuery<Tutorial[]>(build, {
        read: ({ tutorialService }) => tutorialService.listTutorials(),
        getTags: () => [
          tags.preference(getCacheKey('tutorials')),
          tags.preference(tutorialProgressPreference.key),
        ],
      }),
      loadTutorialVideo: defineQuery(build, {
        read: ({ tutorialService }, videoUrl: string) =>
          tutorialService.loadVideo(videoUrl),
        getTags: () => [],
      }),
    }),
  });
