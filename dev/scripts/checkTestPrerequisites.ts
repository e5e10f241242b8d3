// Runs before `npm test`, where a missing prerequisite would otherwise fail every test that needs it.
import { requireChromium, requireDatabase, requireGo, TEST_DATABASE_URL } from './prerequisites';

requireGo();
requireChromium();
void requireDatabase('TEST_DATABASE_URL', TEST_DATABASE_URL);
