import { App } from '@/app/App';
import { registerRootComponent } from 'expo';

import { createDevServices } from './devServices';
import { DeveloperMenu } from './menu/DeveloperMenu';

const { services, fakeBilling } = createDevServices();

registerRootComponent(() => (
  <App services={services}>
    <DeveloperMenu fakeBilling={fakeBilling} />
  </App>
));
