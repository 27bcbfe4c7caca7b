import { registerRootComponent } from 'expo';
import { Suspense } from 'react';
import { LogBox, Platform } from 'react-native';
import DevApp from './DevApp';

LogBox.ignoreLogs(['BackHandler is not supported on web']);

// Each file is required only on its platform: the native libraries throw on import in a browser.
const servicesPromise =
  Platform.OS === 'web'
    ? require('./createPreviewServices').createPreviewServices()
    : require('./createPhoneServices').createPhoneServices();

registerRootComponent(() => (
  <Suspense>
    <DevApp servicesPromise={servicesPromise} />
  </Suspense>
));
