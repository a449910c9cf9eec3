import { StyleSheet, Text, type TextProps } from 'react-native';

import { useColors, type Tone } from '@/hooks/useColors';

export const typography = StyleSheet.create({
  display: { fontSize: 34, fontWeight: '800', fontVariant: ['tabular-nums'], letterSpacing: -0.5 },
  screenTitle: { fontSize: 30, fontWeight: '800', letterSpacing: -0.4 },
  value: { fontSize: 24, fontWeight: '700', fontVariant: ['tabular-nums'] },
  headline: { fontSize: 20, fontWeight: '700' },
  button: { fontSize: 17, fontWeight: '600', fontVariant: ['tabular-nums'] },
  strong: { fontSize: 16, fontWeight: '600', fontVariant: ['tabular-nums'] },
  body: { fontSize: 16 },
  caption: { fontSize: 15, fontVariant: ['tabular-nums'] },
  captionStrong: { fontSize: 15, fontWeight: '600', fontVariant: ['tabular-nums'] },
});

type Props = TextProps & {
  variant?: keyof typeof typography;
  tone?: Tone | 'text' | 'textMuted' | 'textFaint';
};

export function AppText({ variant = 'body', tone, style, ...props }: Props) {
  const color = useColors()[tone ?? (variant === 'caption' ? 'textMuted' : 'text')];
  return <Text {...props} style={[typography[variant], { color }, style]} />;
}
