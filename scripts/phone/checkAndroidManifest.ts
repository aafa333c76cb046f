/** Compares the Android manifest with the components and permissions that the sources use. */
import { XMLParser } from 'fast-xml-parser';

import { findCaptures, findSources, getContent, type ProjectFiles } from './ProjectFiles';

interface ManifestElement {
  name: string;
  /** The `tools:node` merge rule. */
  node?: string;
  foregroundServiceType?: string;
}

interface Manifest {
  'uses-permission'?: ManifestElement[];
  application: Partial<Record<'activity' | 'receiver' | 'service', ManifestElement[]>>;
}

const NAMESPACE = 'app.porchlight';
const REPEATED_TAGS = ['uses-permission', 'activity', 'receiver', 'service'];
const COMPONENT_CLASS_PATTERN = /^class (\w+)\s*:\s*\w*(?:Activity|Receiver|Service)\(\)/gm;

/** Each permission, and the APIs that require it without naming it. */
const IMPLIED_PERMISSIONS: Record<string, RegExp> = {
  CAMERA: /react-native-(vision-camera|webrtc)/,
  FOREGROUND_SERVICE: /\bstartForeground\(|getDisplayMedia/,
  FOREGROUND_SERVICE_MEDIA_PROJECTION: /getDisplayMedia/,
  MODIFY_AUDIO_SETTINGS: /react-native-(incall-manager|webrtc)/,
  POST_NOTIFICATIONS: /\bNotification(Compat)?\s*\.Builder\(|requestNotifications/,
  RECEIVE_BOOT_COMPLETED: /ACTION_BOOT_COMPLETED/,
  RECORD_AUDIO: /react-native-(nitro-sound|webrtc)/,
  REQUEST_IGNORE_BATTERY_OPTIMIZATIONS: /ACTION_REQUEST_IGNORE_BATTERY_OPTIMIZATIONS/,
  SYSTEM_ALERT_WINDOW: /TYPE_APPLICATION_OVERLAY/,
  USE_FULL_SCREEN_INTENT: /setFullScreenIntent/,
  VIBRATE: /\bVibrator\b|react-native-incall-manager/,
  WAKE_LOCK: /newWakeLock|HeadlessJsTaskService|react-native-incall-manager/,
};

function parseManifest(xml: string): Manifest {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (tagName) => REPEATED_TAGS.includes(tagName),
  });
  return (parser.parse(xml, true) as { manifest: Manifest }).manifest;
}

function checkComponents(files: ProjectFiles, { application }: Manifest): string[] {
  const { activity = [], receiver = [], service = [] } = application;
  const declaredNames = [...activity, ...receiver, ...service]
    .map(({ name }) => (name.startsWith('.') ? NAMESPACE + name : name))
    .filter((name) => name.startsWith(NAMESPACE));
  const implementedNames = findSources(files, /\.kt$/).flatMap((source) => {
    const [packageName] = findCaptures(source, /^package (\S+)/gm);
    return findCaptures(source, COMPONENT_CLASS_PATTERN).map((name) => `${packageName}.${name}`);
  });

  return [
    ...implementedNames
      .filter((name) => !declaredNames.includes(name))
      .map((name) => `Component ${name} is not declared`),
    ...declaredNames
      .filter((name) => !implementedNames.includes(name))
      .map((name) => `Component ${name} has no Kotlin class`),
  ];
}

function listDeclaredServiceTypes({ application }: Manifest): string[] {
  return (application.service ?? [])
    .flatMap((service) => service.foregroundServiceType?.split('|') ?? [])
    .map((camelCaseType) => camelCaseType.replace(/[A-Z]/g, '_$&').toUpperCase());
}

function checkServiceTypes(code: string, manifest: Manifest): string[] {
  const declaredTypes = listDeclaredServiceTypes(manifest);
  return findCaptures(code, /FOREGROUND_SERVICE_TYPE_(?!MANIFEST|NONE)(\w+)/g)
    .filter((type) => !declaredTypes.includes(type))
    .map((type) => `Foreground service type ${type} is not declared`);
}

function checkPermissions(code: string, manifest: Manifest): string[] {
  const declaredNames = (manifest['uses-permission'] ?? [])
    .filter(({ node }) => node !== 'remove')
    .map(({ name }) => name.replace('android.permission.', ''));
  const requiredNames = new Set([
    ...findCaptures(code, /(?:Manifest\.permission|PERMISSIONS\.ANDROID)\.(\w+)/g),
    ...listDeclaredServiceTypes(manifest).map((type) => `FOREGROUND_SERVICE_${type}`),
    ...Object.entries(IMPLIED_PERMISSIONS)
      .filter(([, usagePattern]) => usagePattern.test(code))
      .map(([name]) => name),
  ]);

  return [...requiredNames]
    .filter((name) => !declaredNames.includes(name))
    .map((name) => `Permission ${name} is not declared`);
}

export function checkAndroidManifest(files: ProjectFiles): string[] {
  const manifest = parseManifest(getContent(files, 'android/app/src/main/AndroidManifest.xml'));
  const code = findSources(files, /\.(kt|tsx?)$/).join('\n');
  return [
    ...checkComponents(files, manifest),
    ...checkServiceTypes(code, manifest),
    ...checkPermissions(code, manifest),
  ];
}
