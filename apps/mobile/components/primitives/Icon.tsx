import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import { useInk, type Ink } from '../../theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  ink?: Ink;
  /** A colour outside the palette, in place of `ink`. */
  colour?: string;
}

/** Decoration only: what it means must also be said in words. */
export function Icon({ name, size = 20, ink = 'meta', colour }: Props): ReactNode {
  const inkColour = useInk(ink);
  return <Ionicons name={name} size={size} color={colour ?? inkColour} aria-hidden />;
}
