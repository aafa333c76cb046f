import type { OperatorConfig } from '@/models/operatorConfig';

/** Returns the JSON files, by path, that let invite links open the configured phone apps directly. */
export function createAppLinkFiles({ android, ios }: OperatorConfig): Record<string, unknown> {
  const files: Record<string, unknown> = {};
  if (android) {
    const target = {
      namespace: 'android_app',
      package_name: android.packageName,
      sha256_cert_fingerprints: android.certificateFingerprints,
    };
    files['.well-known/assetlinks.json'] = [
      { relation: ['delegate_permission/common.handle_all_urls'], target },
    ];
  }
  if (ios) {
    files['.well-known/apple-app-site-association'] = {
      applinks: { details: [{ appIDs: [ios.appId], components: [{ '/': '/invite*' }] }] },
    };
  }
  return files;
}
