import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { SYSTEM_STRINGS } from '@laurel/mobile/native/config/strings.js';
import { APP_GROUP, SHARED_FOLDER, WIDGET_NAME } from '@laurel/mobile/native/identifiers.js';
import { isAnswer } from '@laurel/mobile/src/services/glance/answers.js';
import { ANSWER_PREFIX } from '@laurel/mobile/src/services/glance/inbox.js';
import { linkTo, SCHEME } from '@laurel/mobile/src/services/glance/links.js';
import { GAMES_KEY, shortcutsFor } from '@laurel/mobile/src/services/glance/shortcuts.js';
import plugins from 'expo/config-plugins.js';
import { prebuild } from './expo.js';

registerDynamicLanguage({ swift });

const SWIFT = 'native/ios/swift';
const project = await prebuild('ios');
const read = (...names) => readFileSync(path.join(project, ...names), 'utf8');
const captured = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

const xcode = plugins.IOSConfig.XcodeUtils.getPbxproj(project);
const targetNamed = (name) => plugins.IOSConfig.Target.findNativeTargetByName(xcode, name);
const widgetSwift = read('ios/ExpoWidgetsTarget', `${WIDGET_NAME}.swift`);

/** What the parser could not place, and the tokens, of no length, that it had to make up. */
function syntaxFaults(source) {
  const faultsIn = (node) =>
    node.kind() === 'ERROR' || node.text() === ''
      ? [`line ${node.range().start.line + 1}`]
      : node.children().flatMap(faultsIn);
  return faultsIn(parse('swift', source).root());
}

function assertTranslated(catalogue, keys) {
  const { strings } = JSON.parse(read(SWIFT, catalogue));
  assert.deepEqual(new Set(Object.keys(strings)), new Set(keys));
  const slots = (text) => captured(text, /\$\{(\w+)\}/g).sort();
  for (const key of keys) {
    const { en, es } = strings[key].localizations;
    assert.equal(en.stringUnit.value, key);
    assert.notEqual(es.stringUnit.value, key);
    assert.deepEqual(slots(es.stringUnit.value), slots(key));
  }
}

test('the app builds the Swift folder, starts it at launch and embeds the widget', () => {
  const [, app] = targetNamed('Laurel');
  const [, widget] = targetNamed('ExpoWidgetsTarget');
  assert.deepEqual(
    app.fileSystemSynchronizedGroups.map(({ comment }) => comment),
    [SWIFT],
  );
  assert.match(read('ios/Laurel/AppDelegate.swift'), /didFinishLaunching[^}]+Glance\.start\(\)/);
  assert.match(widget.productType, /app-extension/);
  assert.ok(app.buildPhases.some(({ comment }) => comment === 'Embed Foundation Extensions'));
});

test('the app adopts the scene life cycle, which the iOS 27 SDK requires', () => {
  assert.match(read('ios/Laurel/Info.plist'), /UIApplicationSceneManifest/);
  assert.match(read('ios/Laurel/AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
});

test('the app delegate follows the link of an item in the icon’s menu', () => {
  assert.match(
    read('ios/Laurel/AppDelegate.swift'),
    /performActionFor[^}]+Links\.follow\(shortcutItem\.type\)[^]+\nclass ReactNativeDelegate/,
  );
});

test('the app and its widget share the App Group, and ask for nothing else', () => {
  for (const target of ['Laurel', 'ExpoWidgetsTarget']) {
    const entitlements = read('ios', target, `${target}.entitlements`);
    assert.deepEqual(captured(entitlements, /<string>(.+)</g), [APP_GROUP]);
    assert.ok(read('ios', target, 'Info.plist').includes(APP_GROUP));
  }
  assert.doesNotMatch(read('ios/Laurel/Info.plist'), /UIBackgroundModes/);
});

test('the app has its link scheme and a privacy manifest', () => {
  assert.ok(read('ios/Laurel/Info.plist').includes(`<string>${SCHEME}</string>`));
  assert.match(read('ios/Laurel/PrivacyInfo.xcprivacy'), /NSPrivacyCollectedDataTypeUserID/);
});

test('every permission is explained in both languages', () => {
  const asked = captured(read('ios/Laurel/Info.plist'), /<key>(\w+UsageDescription)</g);
  assert.equal(asked.length, 2);
  for (const language of ['en', 'es']) {
    assert.ok(xcode.hasKnownRegion(language));
    const strings = read(`ios/Laurel/Supporting/${language}.lproj/InfoPlist.strings`);
    for (const key of asked) {
      assert.ok(strings.includes(`${key} = "${SYSTEM_STRINGS[language].ios[key]}"`), key);
    }
  }
});

test('Siri’s phrases, the intents and the widget’s name are in both languages', () => {
  const shortcuts = read(SWIFT, 'LaurelShortcuts.swift');
  const phrases = captured(shortcuts, /"(.*applicationName.*)"/g).map((phrase) =>
    phrase.replace(/\\\(\\?\.\$?(\w+)\)/g, '$${$1}'),
  );
  assertTranslated('AppShortcuts.xcstrings', phrases);

  const sources = [
    shortcuts,
    widgetSwift,
    read(SWIFT, 'Intents.swift'),
    read(SWIFT, 'GameEntity.swift'),
  ];
  const shown = /(?:[tT]itle: |Dialog: |\(name: |DisplayName\(|description\()"([^\\"]+)"/g;
  assertTranslated('Localizable.xcstrings', captured(sources.join(), shown));

  const { files } = xcode.pbxResourcesBuildPhaseObj(targetNamed('ExpoWidgetsTarget')[0]);
  const { fileRef } = xcode.pbxBuildFileSection()[files[0].value];
  const linked = JSON.parse(xcode.pbxFileReferenceSection()[fileRef].path);
  assert.equal(read('ios/ExpoWidgetsTarget', linked), read(SWIFT, 'Localizable.xcstrings'));
});

test('every intent has a Siri shortcut', () => {
  const intents = captured(read(SWIFT, 'Intents.swift'), /struct (\w+): AppIntent/g);
  assert.equal(intents.length, 3);
  assert.deepEqual(captured(read(SWIFT, 'LaurelShortcuts.swift'), /intent: (\w+)/g), intents);
});

test('the Swift parses', () => {
  assert.notDeepEqual(syntaxFaults('struct Broken { func open( {} }'), []);

  const own = readdirSync(path.join(project, SWIFT)).filter((name) => name.endsWith('.swift'));
  for (const file of [...own.map((name) => `${SWIFT}/${name}`), 'ios/Laurel/AppDelegate.swift']) {
    assert.deepEqual(syntaxFaults(read(file)), [], file);
  }
});

test('the Swift opens the same links as the JavaScript', () => {
  const links = captured(read(SWIFT, 'Links.swift'), /"(\w+:\/\/.+)"/g);
  assert.deepEqual(
    links.map((link) => link.replace(/\\\(.+\)/, '7')),
    [linkTo.ranking(), linkTo.game(7), linkTo.gameNamed('7'), linkTo.search('7')],
  );
});

test('the Swift uses the same App Group, keys and fields as the JavaScript', () => {
  const constants = [...read(SWIFT, 'SharedStorage.swift').matchAll(/let (\w+) = "(.+)"/g)];
  assert.deepEqual(Object.fromEntries(constants.map((match) => match.slice(1))), {
    appGroup: APP_GROUP,
    folderName: SHARED_FOLDER,
    answerPrefix: ANSWER_PREFIX,
    gamesKey: GAMES_KEY,
  });

  const handler = read(SWIFT, 'WeeklyAnswers.swift');
  const [dataKey] = captured(handler, /userInfo\["(\w+)"\]/g);
  assert.ok(read('native/shared/notifications.js').includes(`data: { ${dataKey},`));
  const [choiceKey, timeKey] = captured(handler, /answer\["(\w+)"\] = /g);
  const duel = { id: crypto.randomUUID(), aId: 1, bId: 2, newIds: [] };
  assert.ok(isAnswer({ ...duel, [choiceKey]: 'win_1', [timeKey]: 0 }));

  const [game] = shortcutsFor([{ id: 1, name: 'Okami', year: 2006 }], String).games;
  const [stored] = captured(read(SWIFT, 'GameEntity.swift'), /StoredGame: Decodable \{([^}]+)/g);
  assert.deepEqual(captured(stored, /let (\w+)/g), Object.keys(game));
});
