import type { ColorName } from '@/theme';

type ButtonColors = Record<'background' | 'border' | 'content', ColorName>;

export const buttonVariants = {
  primary: { background: 'primary', border: 'primary', content: 'onPrimary' },
  secondary: { background: 'surface', border: 'primary', content: 'primary' },
  tinted: { background: 'surfaceTint', border: 'surfaceTint', content: 'primary' },
  accent: { background: 'accent', border: 'accent', content: 'onAccent' },
  danger: { background: 'dangerTint', border: 'dangerTint', content: 'danger' },
  dangerSolid: { background: 'callEnd', border: 'callEnd', content: 'callText' },
  callNotice: { background: 'callBackground', border: 'callBackground', content: 'callText' },
  header: { background: 'headerControl', border: 'transparent', content: 'onHeader' },
} as const satisfies Record<string, ButtonColors>;

export type ButtonVariant = keyof typeof buttonVariants;
