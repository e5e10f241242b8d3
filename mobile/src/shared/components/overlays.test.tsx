import '@/core/i18n/i18n';

import { PortalProvider } from '@gorhom/portal';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { appLifecycle } from '@/core/device/expo/appLifecycle';
import { ServicesContext } from '@/core/services/servicesContext';
import { dismissToast, showToast } from '@/core/toast/toastStore';

import { ModalUnderlay } from './ModalUnderlay';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TOAST_DURATION_MS, Toaster } from './Toaster';

const SERVICES = { device: { appLifecycle } };

function renderOverlays({ isSheetOpen = false, onClose = jest.fn() } = {}) {
  render(
    <SafeAreaInsetsContext value={{ top: 24, right: 0, bottom: 16, left: 0 }}>
      <PortalProvider>
        <ModalUnderlay>
          <Text>Profile</Text>
          <Sheet isOpen={isSheetOpen} title="Ringtone" onClose={onClose}>
            <Text>Horn</Text>
          </Sheet>
        </ModalUnderlay>
      </PortalProvider>
      <Toaster />
    </SafeAreaInsetsContext>,
    { wrapper: (props) => <ServicesContext value={SERVICES} {...props} /> },
  );
}

beforeEach(dismissToast);

describe('Sheet', () => {
  it('hides the screen behind it from screen readers', () => {
    renderOverlays({ isSheetOpen: true });

    expect(screen.getByText('Horn')).toBeOnTheScreen();
    expect(screen.queryByText('Profile')).toBeNull();
  });

  it('closes with its close button', async () => {
    const onClose = jest.fn();
    renderOverlays({ isSheetOpen: true, onClose });

    await userEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('Toaster', () => {
  it('announces a toast to screen readers', () => {
    renderOverlays();

    act(() => showToast('Saved'));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
  });

  it('removes a toast after its duration', () => {
    renderOverlays();
    act(() => showToast('Saved'));

    act(() => jest.advanceTimersByTime(TOAST_DURATION_MS));

    expect(screen.queryByText('Saved')).toBeNull();
  });

  it('gives a replacing toast its full duration', () => {
    renderOverlays();
    act(() => showToast('First'));
    act(() => jest.advanceTimersByTime(TOAST_DURATION_MS - 1));

    act(() => showToast('Second'));
    act(() => jest.advanceTimersByTime(TOAST_DURATION_MS - 1));

    expect(screen.getByText('Second')).toBeOnTheScreen();
  });
});
