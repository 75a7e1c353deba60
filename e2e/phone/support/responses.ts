// Replaces the server's answer to a call, for states that it passes too quickly
// or reaches only in a failure.

import type { Page } from '@playwright/test';
import type { ApiErrorCode } from '@quadrello/shared';

type Handler = Parameters<Page['route']>[1];

/** `call` is a method and a path, such as "POST /rides". */
async function interceptCall(page: Page, call: string, handler: Handler) {
  const [method, path] = call.split(' ');
  await page.route(
    url => url.pathname === `/api${path}`,
    (route, request) =>
      request.method() === method ? handler(route, request) : route.fallback()
  );
}

export function answerCall(page: Page, call: string, json: object) {
  return interceptCall(page, call, route => route.fulfill({ json }));
}

export function failCall(
  page: Page,
  call: string,
  status: number,
  code: ApiErrorCode
) {
  return interceptCall(page, call, route =>
    route.fulfill({ status, json: { error: { code, message: code } } })
  );
}

export function stallCall(page: Page, call: string) {
  return interceptCall(page, call, () => undefined);
}
