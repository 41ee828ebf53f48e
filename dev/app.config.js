import { laurelConfig } from '@laurel/mobile/native/config/index.js';

/** The release's config, plus the browser, against a server at any address. */
export default function devConfig({ projectRoot }) {
  const config = laurelConfig({
    projectRoot,
    apiUrl: process.env.API_URL ?? 'http://localhost:3000',
  });
  return {
    ...config,
    platforms: [...config.platforms, 'web'],
    web: {
      bundler: 'metro',
      output: 'single',
      favicon: '../mobile/assets/favicon.png',
      themeColor: config.backgroundColor,
    },
  };
}
