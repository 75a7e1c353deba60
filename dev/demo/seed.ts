// Uploads the demo rides and routes to a rider's account through the API.

import {
  buildGpx,
  buildRouteGpx,
} from '@quadrello/server/src/__tests__/support/activityFiles';
import type { ApiClient } from '../stack/apiClient';
import type { DemoContent } from './content';

async function seedRide(
  api: ApiClient,
  { name, points, source }: DemoContent['rides'][number]
): Promise<void> {
  if (source === 'file') {
    const job = await api.importFile(
      `${name}.gpx`,
      buildGpx({ name, segments: [points] })
    );
    if (job.error) {
      throw new Error(`Import of demo ride "${name}" failed: ${job.error}`);
    }
  } else if (source === 'merged') {
    await api.uploadRide(points, { title: name, source: 'phone' });
    await api.uploadRide(points, { source: 'watch' });
  } else {
    await api.uploadRide(points, { title: name, source });
  }
}

export async function seedDemoContent(
  api: ApiClient,
  content: DemoContent
): Promise<void> {
  for (const ride of content.rides) {
    await seedRide(api, ride);
  }
  // The route list is newest first.
  for (const route of content.routes.toReversed()) {
    await api.uploadFile('/routes', `${route.name}.gpx`, buildRouteGpx(route));
  }
}
