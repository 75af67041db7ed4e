import type { TextStyle } from 'react-native'

export const colors = {
  background: '#0a0a0a',
  card: '#18181b',
  border: '#27272a',
  inputBorder: '#3f3f46',
  text: '#ffffff',
  secondaryText: '#a1a1aa',
  filledButton: '#2563eb',
  scrim: 'rgba(0, 0, 0, 0.65)',
  /** Behind content that was designed for a white page, such as HTML mail. */
  paper: '#ffffff',
}

/** `accent` is for edges and shapes, and `text` for text, which keeps 4.5:1 on `tint`. */
export const tones = {
  neutral: { accent: '#a1a1aa', text: '#d4d4d8', tint: 'rgba(161, 161, 170, 0.14)' },
  blue: { accent: '#3b82f6', text: '#60a5fa', tint: 'rgba(59, 130, 246, 0.15)' },
  green: { accent: '#10b981', text: '#34d399', tint: 'rgba(16, 185, 129, 0.12)' },
  amber: { accent: '#f59e0b', text: '#fbbf24', tint: 'rgba(245, 158, 11, 0.12)' },
  red: { accent: '#ef4444', text: '#f87171', tint: 'rgba(239, 68, 68, 0.12)' },
  purple: { accent: '#8b5cf6', text: '#a78bfa', tint: 'rgba(139, 92, 246, 0.15)' },
}
export type Tone = keyof typeof tones

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 }

export const radii = { sm: 4, md: 8, lg: 12, xl: 16, pill: 999 }

export const sizes = {
  /** A screen of less width leaves out what is only decoration. */
  regularScreen: 360,
  touchTarget: 44,
  control: 48,
  smallIcon: 16,
  icon: 20,
  largeIcon: 24,
  emptyIcon: 48,
  dot: 8,
  accentEdge: 3,
  tile: 36,
  largeTile: 56,
  logo: 80,
}

export const opacities = { pressed: 0.7, disabled: 0.45 }

export const typography = {
  hero: { fontSize: 36, lineHeight: 42, fontWeight: '700' },
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  largeTitle: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  subheading: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  paragraph: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 17, fontWeight: '400' },
  overline: {
    fontSize: 12,
    lineHeight: 17,
    fontWeight: '600',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  badge: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
} satisfies Record<string, TextStyle>
export type TextVariant = keyof typeof typography
