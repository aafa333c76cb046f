/** Colours that are the same in the light and the dark scheme. */
const fixedColors = {
  transparent: 'transparent',
  onHeader: '#FFFFFF',
  headerControl: 'rgba(255, 255, 255, 0.12)',
  accent: '#FFC24B',
  onAccent: '#2B1D00',
  onBubbleOutgoing: '#FFFFFF',
  onAvatar: '#FFFFFF',
  scrim: 'rgba(6, 12, 24, 0.64)',
  qrBackground: '#FFFFFF',
  qrForeground: '#0A1A36',
  callBackground: '#0A1A36',
  callPanel: '#172642',
  callControl: '#243858',
  callNotice: '#FFF1D0',
  callText: '#FFFFFF',
  callTextMuted: '#C5D2E8',
  callAccept: '#14632F',
  callEnd: '#AD1A1A',
  recordingIndicator: '#FF6B61',
};

export const lightColors = {
  ...fixedColors,
  background: '#FAF7F2',
  surface: '#FFFFFF',
  surfaceTint: '#E6EEFA',
  header: '#0F3F8C',
  primary: '#0F3F8C',
  onPrimary: '#FFFFFF',
  accentTint: '#FFF1D0',
  text: '#171B24',
  textMuted: '#474D59',
  outline: '#D9D4CA',
  inputOutline: '#7B808A',
  bubbleOutgoing: '#0F3F8C',
  success: '#14562B',
  successTint: '#E3F3E7',
  danger: '#9A1616',
  dangerTint: '#FDECEA',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#0E131C',
  surface: '#1A2230',
  surfaceTint: '#1B2B47',
  header: '#132850',
  primary: '#A6C6FF',
  onPrimary: '#0A1A36',
  accentTint: '#33280E',
  text: '#EEF1F6',
  textMuted: '#B8C1D0',
  outline: '#2F3A4D',
  inputOutline: '#7D889B',
  bubbleOutgoing: '#1F4C9C',
  success: '#8FD9A3',
  successTint: '#142B1C',
  danger: '#FFADA6',
  dangerTint: '#361918',
};

export const avatarColors = [
  '#8A2A52',
  '#0B5A55',
  '#833B0B',
  '#4A3596',
  '#2F5A1B',
  '#14527A',
] as const;

/** Depends only on `fingerprint`, so a person has one colour on every device and under any label. */
export function deriveAvatarColor(fingerprint: string): string {
  const colorIndex = Number.parseInt(fingerprint.slice(0, 4), 16) % avatarColors.length;
  return avatarColors[colorIndex] ?? avatarColors[0];
}
