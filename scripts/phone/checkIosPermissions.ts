/** iOS terminates an app that requests a permission without a usage description. */
import { findCaptures, findSources, getContent, type ProjectFiles } from './ProjectFiles';

/** Each Info.plist key, and the APIs that require it. */
const USAGE_DESCRIPTIONS: Record<string, RegExp> = {
  NSCameraUsageDescription: /IOS\.CAMERA|launchCamera|react-native-(vision-camera|webrtc)/,
  NSFaceIDUsageDescription: /ACCESS_CONTROL\.BIOMETRY|react-native-biometrics/,
  NSLocalNetworkUsageDescription: /react-native-webrtc/,
  NSMicrophoneUsageDescription: /IOS\.MICROPHONE|react-native-(nitro-sound|webrtc)/,
  NSPhotoLibraryAddUsageDescription: /react-native-share|@react-native-documents\/viewer/,
  NSPhotoLibraryUsageDescription: /launchImageLibrary/,
};

function checkUsageDescriptions(code: string, infoPlist: string): string[] {
  const describedKeys = findCaptures(infoPlist, /<key>(\w+)<\/key>\s*<string>[^<]/g);
  return Object.entries(USAGE_DESCRIPTIONS)
    .filter(([key, usagePattern]) => usagePattern.test(code) && !describedKeys.includes(key))
    .map(([key]) => `Info.plist has no ${key}`);
}

/** react-native-permissions compiles only the handlers that the Podfile lists. */
function checkPermissionHandlers(code: string, podfile: string): string[] {
  const handlerNames = findCaptures(podfile, /^setup_permissions\(%w\[([^\]]*)\]/gm).flatMap(
    (names) => names.toUpperCase().split(/\s+/),
  );
  return findCaptures(code, /PERMISSIONS\.IOS\.(\w+)/g)
    .filter((name) => !handlerNames.includes(name.replaceAll('_', '')))
    .map((name) => `setup_permissions in the Podfile has no handler for ${name}`);
}

export function checkIosPermissions(files: ProjectFiles): string[] {
  const code = findSources(files, /\.tsx?$/).join('\n');
  return [
    ...checkUsageDescriptions(code, getContent(files, 'ios/Porchlight/Info.plist')),
    ...checkPermissionHandlers(code, getContent(files, 'ios/Podfile')),
  ];
}
