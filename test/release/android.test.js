import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { APP_ID, WIDGET_NAME } from '@laurel/mobile/native/identifiers.js';
import { linkTo, SCHEME } from '@laurel/mobile/src/services/glance/links.js';
import plugins from 'expo/config-plugins.js';
import { prebuild, ROOT } from './expo.js';

const { AndroidConfig, XML } = plugins;

const main = path.join(await prebuild('android'), 'android/app/src/main');
const readXml = (name) => XML.parseXMLAsync(readFileSync(path.join(main, name), 'utf8'));
const attribute = (name) => (element) => element.$[`android:${name}`];

const manifest = await readXml('AndroidManifest.xml');
const { shortcuts } = await readXml('res/xml/shortcuts.xml');

test('the manifest declares the widget, the link scheme and the shortcuts', () => {
  const { receiver } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  assert.deepEqual(receiver.map(attribute('name')), [`.widget.${WIDGET_NAME}`]);
  assert.ok(
    existsSync(path.join(main, 'java', ...APP_ID.split('.'), `widget/${WIDGET_NAME}.java`)),
  );
  assert.ok(AndroidConfig.Scheme.hasScheme(SCHEME, manifest));

  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
  assert.deepEqual(activity['meta-data'].map(attribute('resource')), ['@xml/shortcuts']);
});

test('the shortcuts and the assistant open the same links as the JavaScript', () => {
  const intents = shortcuts.shortcut.flatMap(({ intent }) => intent);
  assert.deepEqual(intents.map(attribute('data')), [
    linkTo.ranking(),
    linkTo.search(),
    linkTo.topGame(),
  ]);

  const heard = shortcuts.capability.map((capability) => [
    attribute('name')(capability),
    attribute('value')(capability.intent[0]['url-template'][0]).replace(/\{(\?\w+)\}/, '$1=okami'),
  ]);
  assert.deepEqual(heard, [
    ['actions.intent.OPEN_APP_FEATURE', linkTo.gameNamed('okami')],
    ['actions.intent.GET_THING', linkTo.search('okami')],
  ]);
});

test('every icon that a shortcut names exists', () => {
  for (const icon of shortcuts.shortcut.map(attribute('icon'))) {
    assert.match(readFileSync(path.join(main, `res/${icon.slice(1)}.xml`), 'utf8'), /<vector/);
  }
});

test('the words of the widget and the shortcuts are in both languages', async () => {
  const users = JSON.stringify([manifest, shortcuts, await readXml('res/values/strings.xml')]);
  const used = new Set(users.match(/(?<=@string\/)(widget|shortcut)_\w+/g));
  assert.equal(used.size, 8);
  for (const folder of ['values', 'values-b+en', 'values-b+es']) {
    const { resources } = await readXml(`res/${folder}/strings.xml`);
    const names = resources.string.map(({ $ }) => $.name);
    for (const name of used) assert.ok(names.includes(name), `${name} in ${folder}`);
  }
});

test('both Expo projects leave the iOS widget library out of Android', () => {
  for (const folder of ['mobile', 'dev']) {
    const { expo } = JSON.parse(readFileSync(path.join(ROOT, folder, 'package.json')));
    assert.ok(expo.autolinking.android.exclude.includes('expo-widgets'));
  }
});
