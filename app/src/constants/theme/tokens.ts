export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export const RADIUS = { control: 8, card: 16, hero: 28, pill: 999 } as const;
export const SIZE = { touch: 44, input: 46, icon: 20, content: 800 } as const;

export const TYPE = {
  caption: { fontSize: 12, lineHeight: 17, fontWeight: '400' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  heading: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  title: { fontSize: 20, lineHeight: 28, fontWeight: '600' },
  headline: { fontSize: 24, lineHeight: 32, fontWeight: '700' },
  display: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
} as const;
export type TypeSize = keyof typeof TYPE;
