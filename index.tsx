import { registerRootComponent } from 'expo';

import { phoneServices } from '@/device/expo/phoneServices';
import { Root } from '@/Root';

function App() {
  return <Root services={phoneServices} />;
}

registerRootComponent(App);
