// Serves the built website, a single-page application.

import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { WEBSITE_PATHS } from '@quadrello/shared';
import express, { Router, type RequestHandler } from 'express';
import type { AppContext } from '../context';

export function createWebsiteRouter({ websiteDirectory }: AppContext): Router {
  const sendIndexPage =
    (status: number): RequestHandler =>
    async (_request, response) => {
      const html = await readFile(path.join(websiteDirectory, 'index.html'));
      response.status(status).set('Cache-Control', 'no-cache');
      response.type('html').send(html);
    };
  const router = Router();

  for (const pagePath of Object.values(WEBSITE_PATHS)) {
    router.get(pagePath, sendIndexPage(200));
  }
  // The names of these files contain a hash of their content.
  router.use(
    '/assets',
    express.static(path.join(websiteDirectory, 'assets'), {
      immutable: true,
      maxAge: '1y',
    })
  );
  router.use(express.static(websiteDirectory));
  // The website renders its own not-found page.
  router.get('/*path', sendIndexPage(404));

  return router;
}
