import { registerRootComponent } from 'expo';

import { DesktopPreview } from './src/DesktopPreview';
import { PhonePreview } from './src/PhonePreview';
import './src/preview.css';
import { registerSystemFont } from './src/systemFont';

const MAX_PHONE_WIDTH = 700;

registerSystemFont();
registerRootComponent(window.innerWidth > MAX_PHONE_WIDTH ? DesktopPreview : PhonePreview);
