export interface EmulatorAddresses {
  host: string;
  authPort: number;
  firestorePort: number;
  functionsPort: number;
}

export interface FirebaseConfig {
  apiKey: string;
  projectId: string;
  functionsRegion: string;
  /** Replaces the addresses of Google's hosted services. */
  emulators?: EmulatorAddresses;
}

/** The addresses that the operator supplies, and the version of this build. */
export interface AppConfig {
  appVersion: string;
  firebase: FirebaseConfig;
  /** Host of `https://<webHost>/invite#…` links. Without it, links use the `porchlight:` scheme. */
  webHost?: string;
}
