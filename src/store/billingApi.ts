import { api } from './api';
import { defineQuery } from './defineQuery';

export const { useGetProductQuery } = api.injectEndpoints({
  endpoints: build => ({
    getProduct: defineQuery(build, {
      read: ({ billingService }) => billingService.getProduct(),
      getTags: () => [],
    }),
  }),
});
