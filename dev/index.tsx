import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { Root } from '@/Root';

import { browserServices } from './browserServices';

// Opens IndexedDB while the app's modules are evaluated. A phone's files need no opening.
void browserServices.files.listNames();

// As on a phone, inactive tabs leave the layout and the accessibility tree.
enableScreens();

function Preview() {
  return <Root services={browserServices} />;
}

registerRootComponent(Preview);
