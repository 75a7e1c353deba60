// The fields that both platforms give a route in their lists.

import { z } from 'zod';
import { externalIdSchema, nameSchema } from './json';
import type { ListedItem } from './provider';

export const listedRouteSchema = z.object({
  id: externalIdSchema,
  name: nameSchema,
  updated_at: z.string().nullable().catch(null),
});

export function convertRoute(
  route: z.infer<typeof listedRouteSchema>
): ListedItem {
  return {
    externalId: route.id,
    name: route.name,
    startedAt: null,
    version: route.updated_at,
    skipReason: null,
  };
}
