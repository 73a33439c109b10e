import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { typeScale, useInk, type Ink } from '../../theme';

export type TextVariant = keyof typeof variants;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  ink?: Ink;
  centred?: boolean;
}

const usualInk = (variant: TextVariant): Ink =>
  variant === 'body' ? 'body' : variant === 'label' || variant === 'small' ? 'meta' : 'headline';

export function AppText({ variant = 'body', ink, centred, style, ...rest }: AppTextProps): ReactNode {
  const color = useInk(ink ?? usualInk(variant));
  // Type that is already large grows less, so that a title still fits a small phone.
  const mostGrowth = variant === 'hero' || variant === 'title' ? 1.4 : 2;
  return (
    <Text
      maxFontSizeMultiplier={mostGrowth}
      {...rest}
      style={[variants[variant], { color }, centred && { textAlign: 'center' }, style]}
    />
  );
}

const variants = StyleSheet.create({
  hero: { ...typeScale.hero, lineHeight: 38, fontVariant: ['tabular-nums'] },
  title: { ...typeScale.title, lineHeight: 34 },
  figure: { ...typeScale.figure, lineHeight: 26, fontVariant: ['tabular-nums'] },
  heading: { ...typeScale.heading, lineHeight: 22 },
  body: { ...typeScale.body, lineHeight: 20 },
  strong: { ...typeScale.body, lineHeight: 20, fontWeight: '600' },
  label: { ...typeScale.label, lineHeight: 18, letterSpacing: 0.6, textTransform: 'uppercase' },
  small: { ...typeScale.small, lineHeight: 17 },
});
