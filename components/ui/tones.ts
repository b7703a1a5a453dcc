import type { ColorRole } from '../../constants/colors';

/** The colour pairs of buttons, badges and notices. */
export const TONES = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentMuted', foreground: 'accent' },
  plain: { background: 'background', foreground: 'accent' },
  neutral: { background: 'surface', foreground: 'text' },
  warning: { background: 'warningMuted', foreground: 'warning' },
  error: { background: 'dangerMuted', foreground: 'danger' },
  destructive: { background: 'danger', foreground: 'onDanger' },
} as const satisfies Record<string, { background: ColorRole; foreground: ColorRole }>;

export type Tone = keyof typeof TONES;
