import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createDeviceAdapters } from '@/core/device/expo/createDeviceAdapters';
import { createServices } from '@/createServices';
import { registerPhoneHandlers } from '@/registerPhoneHandlers';

const services = createServices(createDeviceAdapters());

registerPhoneHandlers(services);
registerRootComponent(() => <App services={services} />);
