import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import magnify from '@iconify-icons/mdi/magnify.js';
import podium from '@iconify-icons/mdi/podium.js';
import trophy from '@iconify-icons/mdi/trophy.js';
import plugins from 'expo/config-plugins.js';
import { linkTo, SCHEME } from '../../src/services/glance/links.js';
import { APP_ID } from '../identifiers.js';
import { SYSTEM_STRINGS } from './strings.js';

const { AndroidConfig, withAndroidManifest, withDangerousMod, withPlugins, withStringsXml } =
  plugins;

const NAMESPACE = 'xmlns:android="http://schemas.android.com/apk/res/android"';
const OPENS_APP = `android:action="android.intent.action.VIEW" android:targetPackage="${APP_ID}" android:targetClass="${APP_ID}.MainActivity"`;

/** An entry of the icon's menu, which the assistant also opens when it hears either label. */
const shortcut = (id, link) => `
  <shortcut android:shortcutId="${id}" android:icon="@drawable/shortcut_${id}" android:shortcutShortLabel="@string/shortcut_${id}" android:shortcutLongLabel="@string/shortcut_${id}_long">
    <intent ${OPENS_APP} android:data="${link}" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@string/shortcut_${id}" />
    </capability-binding>
  </shortcut>`;

/** Hands what the assistant heard to a link. The second intent serves when it heard nothing. */
const capability = ({ name, parameter, screen, key }) => `
  <capability android:name="actions.intent.${name}">
    <intent ${OPENS_APP}>
      <url-template android:value="${SCHEME}://${screen}{?${key}}" />
      <parameter android:name="${parameter}" android:key="${key}" android:required="true" />
    </intent>
    <intent ${OPENS_APP}>
      <url-template android:value="${SCHEME}://${screen}" />
    </intent>
  </capability>`;

const icon = ({ body }, { ground, accent }) => `
<vector ${NAMESPACE} android:width="48dp" android:height="48dp" android:viewportWidth="48" android:viewportHeight="48">
  <path android:fillColor="${accent}" android:pathData="M2,24a22,22 0 1,0 44,0a22,22 0 1,0 -44,0" />
  <group android:translateX="12" android:translateY="12">
    <path android:fillColor="${ground}" android:pathData="${body.match(/ d="(.+?)"/)[1]}" />
  </group>
</vector>`;

const resources = (colors) => ({
  'xml/shortcuts.xml': [
    `<shortcuts ${NAMESPACE}>`,
    capability({ name: 'OPEN_APP_FEATURE', parameter: 'feature', screen: 'game', key: 'name' }),
    capability({ name: 'GET_THING', parameter: 'thing.name', screen: 'search', key: 'q' }),
    shortcut('ranking', linkTo.ranking()),
    shortcut('search', linkTo.search()),
    shortcut('game', linkTo.topGame()),
    '\n</shortcuts>',
  ].join(''),
  'drawable/shortcut_ranking.xml': icon(podium, colors),
  'drawable/shortcut_search.xml': icon(magnify, colors),
  'drawable/shortcut_game.xml': icon(trophy, colors),
});

async function writeResources(config) {
  const folder = await AndroidConfig.Paths.getResourceFolderAsync(config.modRequest.projectRoot);
  const colors = { ground: config.backgroundColor, accent: config.primaryColor };
  for (const [name, xml] of Object.entries(resources(colors))) {
    await mkdir(path.dirname(path.join(folder, name)), { recursive: true });
    await writeFile(path.join(folder, name), `${xml.trim()}\n`);
  }
  return config;
}

function declareShortcuts(config) {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults);
  const name = 'android.app.shortcuts';
  activity['meta-data'] = [
    ...(activity['meta-data'] ?? []).filter(({ $ }) => $['android:name'] !== name),
    { $: { 'android:name': name, 'android:resource': '@xml/shortcuts' } },
  ];
  return config;
}

/** Expo's `locales` writes each language, but Android also wants a default for all others. */
function addDefaultStrings(config) {
  const items = Object.entries(SYSTEM_STRINGS.en.android).map(([name, value]) =>
    AndroidConfig.Resources.buildResourceItem({ name, value }),
  );
  config.modResults = AndroidConfig.Strings.setStringItem(items, config.modResults);
  return config;
}

/** Adds the launcher's shortcuts and the assistant's capabilities to the Android project. */
export function withAndroidShortcuts(config) {
  return withPlugins(config, [
    [withDangerousMod, ['android', writeResources]],
    [withAndroidManifest, declareShortcuts],
    [withStringsXml, addDefaultStrings],
  ]);
}
