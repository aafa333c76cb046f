/** The Content Security Policies of the two pages. Whatever is not listed is blocked. */
import type { FirebaseConfig } from '@/models/config';

/** The hash of an empty string: react-native-web adds an empty style element and fills it by CSSOM. */
const EMPTY_STYLE_HASH = "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='";

const COMMON_DIRECTIVES = [
  "default-src 'none'",
  "script-src 'self'",
  "font-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "require-trusted-types-for 'script'",
];

export const INVITE_PAGE_POLICY = [
  ...COMMON_DIRECTIVES,
  "style-src 'self'",
  "img-src 'self' data:",
].join('; ');

function getServerOrigins({ emulators, functionsRegion, projectId }: FirebaseConfig): string[] {
  if (emulators) {
    const { host, authPort, firestorePort, functionsPort } = emulators;
    return [authPort, firestorePort, functionsPort].map((port) => `http://${host}:${port}`);
  }
  return [
    'https://identitytoolkit.googleapis.com',
    'https://securetoken.googleapis.com',
    'https://firestore.googleapis.com',
    `https://${functionsRegion}-${projectId}.cloudfunctions.net`,
  ];
}

export function createClientPolicy(firebase: FirebaseConfig): string {
  return [
    ...COMMON_DIRECTIVES,
    `style-src 'self' ${EMPTY_STYLE_HASH}`,
    "img-src 'self'",
    "manifest-src 'self'",
    `connect-src ${getServerOrigins(firebase).join(' ')}`,
  ].join('; ');
}
