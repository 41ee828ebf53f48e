import { laurelConfig } from './native/config/index.js';

/** The release. Sessions travel on every request, so its server must speak HTTPS. */
export default function releaseConfig({ projectRoot }) {
  const apiUrl = process.env.API_URL;
  if (URL.parse(apiUrl)?.protocol !== 'https:') {
    throw new Error(
      'A release of Laurel needs the HTTPS address of its server: set API_URL, for example ' +
        `API_URL=https://api.example.com (it is ${apiUrl ? `"${apiUrl}"` : 'not set'}).`,
    );
  }
  return laurelConfig({ projectRoot, apiUrl });
}
