import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

interface LinkedLibrary {
  name: string;
  platforms: { android: { sourceDir: string } | null; ios: object | null };
}

/** The relevant part of the output of `react-native config`. */
export interface AutolinkingConfig {
  dependencies: Record<string, LinkedLibrary>;
}

function usesJcenter(sourceDirectory: string): boolean {
  const buildScriptPath = path.join(sourceDirectory, 'build.gradle');
  return (
    existsSync(buildScriptPath) && /^\s*jcenter\(\)/m.test(readFileSync(buildScriptPath, 'utf8'))
  );
}

function checkLibrary({ name, platforms }: LinkedLibrary): string[] {
  const errors: string[] = [];
  if (!platforms.ios) {
    errors.push(`${name} is not linked on iOS`);
  }
  if (!platforms.android) {
    errors.push(`${name} is not linked on Android`);
  } else if (usesJcenter(platforms.android.sourceDir)) {
    errors.push(`${name} calls jcenter(), which Gradle 9 removed; apply its patch-package patch`);
  }
  return errors;
}

export function checkAutolinking(config: AutolinkingConfig): string[] {
  return Object.values(config.dependencies).flatMap(checkLibrary);
}
