import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { App } from './src/App';
import { getApiUrl } from './src/device/apiUrl';
import { phoneAdapters } from './src/device/phoneAdapters';

void SplashScreen.preventAutoHideAsync();

const apiUrl = getApiUrl();

registerRootComponent(() => <App adapters={phoneAdapters} apiUrl={apiUrl} />);
