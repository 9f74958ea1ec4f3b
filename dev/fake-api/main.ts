/** `npm run fake-api [-- --port N]`: serves the fake API with the test logins and a few places. */
import { parseArgs } from 'node:util';

import { runScript } from '../runtime/project';

import { createFakeApi } from './index';
import { categorySchema } from './place-content';
import { createTestLogins, serveFakeApi } from './serve';

runScript(async () => {
  const { values } = parseArgs({ options: { port: { type: 'string', default: '8001' } } });
  const fakeApi = createFakeApi();
  createTestLogins(fakeApi);
  for (const category of categorySchema.options) fakeApi.createPlace({ category });
  fakeApi.createGeocodeResult({ name: 'Maastricht', parent: 'Limburg' });

  const { apiUrl, inboxUrl } = await serveFakeApi(fakeApi, Number(values.port));
  console.log(`Fake API    ${apiUrl} (open the preview with ?api=${apiUrl})`);
  console.log(`Sent mails  ${inboxUrl}/email`);
  console.log('Logins      dev/server/data/users.json');
});
