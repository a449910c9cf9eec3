import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { Root } from '@/Root';

import { browserServices } from './browserServices';

// As on a phone, inactive tabs leave the layout and the accessibility tree.
enableScreens();

function Preview() {
  return <Root services={browserServices} />;
}

registerRootComponent(Preview);
