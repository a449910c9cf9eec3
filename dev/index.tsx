import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { Root } from '@/Root';

import { browserServices } from './browserServices';

// Opens IndexedDB while the app's modules are evaluated. A phone's files need no opening.
void browserServices.files.listNames();

// As on a phone, inactive tabs leave the layout and the accessibility tree.
enableScreens();

// A phone has every dynamic import in its bundle. The browser must fetch them to work offline.
new PerformanceObserver((paints) => {
  if (paints.getEntriesByName('first-contentful-paint').length === 0) return;
  setTimeout(
    () =>
      Promise.allSettled([
        import('@/assets/shoreline/levels.json'),
        import('@/records/components/RecordRows'),
      ]),
    50,
  );
}).observe({ type: 'paint', buffered: true });

function Preview() {
  return <Root services={browserServices} />;
}

registerRootComponent(Preview);
