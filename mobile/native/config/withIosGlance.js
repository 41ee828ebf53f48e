import path from 'node:path';
import plugins from 'expo/config-plugins.js';
import { SYSTEM_STRINGS } from './strings.js';

const { CodeGenerator, IOSConfig, withAppDelegate, withEntitlementsPlist } = plugins;
const { withInfoPlist, withPlugins, withXcodeProject } = plugins;

const WIDGET_TARGET = 'ExpoWidgetsTarget';

const APP_DELEGATE_ADDITIONS = [
  {
    tag: 'laurel-glance',
    anchor: /let delegate = ReactNativeDelegate\(\)/,
    newSrc: '    Glance.start()',
  },
  {
    // With the scene life cycle, expo-quick-actions misses the action that cold-starts the app.
    tag: 'laurel-quick-actions',
    anchor: /\/\/ Linking API/,
    newSrc: `  public override func application(
    _ application: UIApplication,
    performActionFor shortcutItem: UIApplicationShortcutItem,
    completionHandler: @escaping (Bool) -> Void
  ) {
    Links.follow(shortcutItem.type)
    completionHandler(true)
  }`,
  },
];

function extendAppDelegate(config) {
  for (const addition of APP_DELEGATE_ADDITIONS) {
    const options = { ...addition, src: config.modResults.contents, offset: 0, comment: '//' };
    config.modResults.contents = CodeGenerator.mergeContents(options).contents;
  }
  return config;
}

/** Every notification is local, so the app needs no push capability. */
function dropPush(config) {
  delete config.modResults['aps-environment'];
  return config;
}

/** expo-task-manager asks for background fetch, but only Android runs its tasks. */
function dropBackgroundModes(config) {
  delete config.modResults.UIBackgroundModes;
  return config;
}

/** Declares both languages, and gives the widget the strings for its name in the gallery. */
function localise(config) {
  const project = config.modResults;
  Object.keys(SYSTEM_STRINGS).forEach((language) => project.addKnownRegion(language));

  const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(project, WIDGET_TARGET);
  if (target.buildPhases.some(({ comment }) => comment === 'Resources')) return config;
  const [swiftFolder] = config.experiments.inlineModules.watchedDirectories;
  project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
  IOSConfig.XcodeUtils.addFileToGroupAndLink({
    // Relative to the group's folder, ios/ExpoWidgetsTarget.
    filepath: path.join('../..', swiftFolder, 'Localizable.xcstrings'),
    groupName: WIDGET_TARGET,
    project,
    targetUuid,
    addFileToProject({ file }) {
      // The project library predates string catalogues, and would call the type unknown.
      project.addToPbxFileReferenceSection({ ...file, lastKnownFileType: 'text.json.xcstrings' });
      project.addToPbxBuildFileSection(file);
      project.addToPbxResourcesBuildPhase(file);
    },
  });
  return config;
}

/**
 * Ties the Swift in ios/swift into the Xcode project. Plugins edit the project in the reverse of
 * their order, so this one is listed before expo-widgets, whose target it needs.
 */
export function withIosGlance(config) {
  return withPlugins(config, [
    [withAppDelegate, extendAppDelegate],
    [withEntitlementsPlist, dropPush],
    [withInfoPlist, dropBackgroundModes],
    [withXcodeProject, localise],
  ]);
}
