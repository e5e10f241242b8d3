import type { ReactNode } from 'react';

import { App } from '@/App';

import { createPhoneController } from '../createPhoneController';
import { createFakePhone } from '../fakes/fakePhone';
import { getDefaultLaunchOptions } from '../launchOptions';
import { PanelDrawer } from '../panel/PanelDrawer';
import { createBrowserServices } from './createBrowserServices';
import { APP_STARTED_MESSAGE, DesktopSimulator } from './DesktopSimulator';
import { SystemBars } from './SystemBars';

const MIN_DESKTOP_WIDTH_PX = 820;
/** A phone draws no focus ring around a text input. */
const INPUT_CSS = 'input { outline: none; }';

/** Starts the app, or in a wide window the page that frames it. Returns the root element. */
export function startInBrowser(): ReactNode {
  const options = window.launchOptions ?? getDefaultLaunchOptions(location.hostname);
  if (window.innerWidth >= MIN_DESKTOP_WIDTH_PX) {
    return <DesktopSimulator apiUrl={options.apiUrl} />;
  }

  const phone = createFakePhone(options);
  const services = createBrowserServices(phone, options);
  window.fakePhone = createPhoneController(phone, services);

  const isFramed = window.frameElement !== null;
  if (isFramed) window.parent.postMessage(APP_STARTED_MESSAGE, location.origin);
  const hasSystemBars = isFramed || options.hasSystemBars;
  const hasDrawer = !isFramed && !options.isPanelHidden;
  return (
    <>
      <style>{INPUT_CSS}</style>
      <App services={services} />
      {hasSystemBars && <SystemBars />}
      {hasDrawer && <PanelDrawer phone={window.fakePhone} apiUrl={options.apiUrl} />}
    </>
  );
}
