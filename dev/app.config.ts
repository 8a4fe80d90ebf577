import type { ExpoConfig } from 'expo/config';

import { version } from '../mobile/package.json';

export default {
  name: 'Oblo',
  slug: 'oblo-preview',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../mobile/assets/icon.png' },
} satisfies ExpoConfig;
