import { App } from '@/app/App';
import { registerRootComponent } from 'expo';

import { createDevServices } from './devServices';
import { DeveloperMenu } from './menu/DeveloperMenu';

const { services, billing } = createDevServices();

registerRootComponent(() => (
  <App services={services}>
    <DeveloperMenu billing={billing} />
  </App>
));
