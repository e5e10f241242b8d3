import { launchApp } from '@test/launchApp';
import { buildFix, PICKUP } from '@test/records';
import { renderApp } from '@test/renderApp';
import { advanceTime } from '@test/userActions';
import { act, screen } from 'expo-router/testing-library';

const WARNING = 'Your location is out of date';

it('warns from 2 minutes without a fix until the next one', async () => {
  const app = await launchApp();
  await renderApp(app);
  await advanceTime(110_000);
  expect(screen.queryByText(WARNING)).toBeNull();

  await advanceTime(15_000);
  expect(screen.getByText(WARNING)).toBeOnTheScreen();

  await act(async () => app.phone.sendFix(buildFix(PICKUP)));
  expect(screen.queryByText(WARNING)).toBeNull();
});
