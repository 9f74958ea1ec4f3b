import { queryOptions } from '@tanstack/react-query';

import { getPlatform } from '@/platform/current';

import { callApi, getApiUrl } from './api/client';
import { getLanguage } from './i18n/language';
import { showErrorToast } from './toast';

export const aboutQuery = queryOptions({
  queryKey: ['about'],
  meta: { isPublic: true },
  queryFn: ({ signal }) => callApi((client) => client.GET('/about', { signal })),
});

export function openLink(url: string): void {
  getPlatform()
    .openLink(url)
    .catch((error: unknown) => showErrorToast(error));
}

export function openLegalPage(path: '/terms' | '/privacy'): void {
  openLink(getApiUrl(`${path}?lang=${getLanguage()}`));
}
