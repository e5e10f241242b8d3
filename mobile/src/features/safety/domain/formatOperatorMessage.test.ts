import { buildDriver } from '@test/records';

import messageCases from '../../../../../server/api/testdata/sos-messages.json';
import { formatOperatorMessage } from './formatOperatorMessage';

const DRIVER = buildDriver({ name: 'Mohamed Rizwan', plate: 'CP QA-4821', phone: '+94770000000' });

test.each(messageCases)("the text equals the server's: $expected", ({ expected, ...alert }) => {
  expect(formatOperatorMessage(DRIVER, { id: '', ...alert })).toBe(expected);
});
