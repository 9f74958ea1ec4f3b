import { startServer } from '../../dev/harness/server';

import { describeContract } from './suites';

describeContract('the Flask server', startServer);
