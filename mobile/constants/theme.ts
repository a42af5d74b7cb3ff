import { Platform, type TextStyle } from 'react-native';
import palette from './palette.json';

// The palette is JSON so that the app configuration can read it too.
export const { colors, tones } = palette;
export type Tone = keyof typeof tones;

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radii = { tag: 6, iconButton: 8, input: 12, card: 14, sheet: 20, pill: 999 };
export const sizes = {
  touchTarget: 44,
  input: 48,
  floatingButton: 56,
  tabBar: 62,
  tabBarMargin: 14,
};

export const floatingShadow = `0 4px 12px ${colors.shadow}`;

export const typography = {
  display: {
    fontSize: 32,
    lineHeight: 40,
    fontWeight: '800',
    fontFamily: Platform.select({ ios: 'Georgia', default: 'serif' }),
  },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '800' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '800' },
  label: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  overline: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '800',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
} satisfies Record<string, TextStyle>;
