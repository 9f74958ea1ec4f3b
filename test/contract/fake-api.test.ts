import { createFakeApi } from '../../dev/fake-api';
import { createTestLogins, serveFakeApi } from '../../dev/fake-api/serve';

import { describeContract } from './suites';

describeContract('the fake API', () => {
  const fakeApi = createFakeApi();
  createTestLogins(fakeApi);
  // The server finds this one in its bundled data.
  fakeApi.createGeocodeResult({ name: 'Liège', matchedName: 'Luik', country: 'BE' });
  return serveFakeApi(fakeApi, 0);
});
