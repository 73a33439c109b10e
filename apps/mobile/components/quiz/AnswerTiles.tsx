import { OPTION_HUES } from '@arena/shared';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Icon, Touchable, type IconName } from '..';
import { corner, gap, palette, tint } from '../../theme';
import { PopIn } from './PopIn';

export const OPTION_SHAPES: IconName[] = ['triangle', 'square', 'ellipse', 'star', 'heart', 'moon'];

interface Props {
  options: string[];
  compact: boolean;
  /** While the question is being read, the tiles hold their places but show no words. */
  faceDown: boolean;
  /** Undefined until the player has chosen, and null if time ran out. */
  chosen: number | null | undefined;
  onChoose: (choice: number) => void;
}

/** Two abreast, unless the words or the reader's text size need the whole width. */
function useFitsTwoAbreast(options: string[]): boolean {
  const { width, fontScale } = useWindowDimensions();
  const lettersPerLine = (width / 2 - 44) / (12 * fontScale);
  const fits = (option: string): boolean =>
    option.length <= lettersPerLine * 2 && option.split(' ').every((word) => word.length <= lettersPerLine);
  return options.length % 2 === 0 && options.every(fits);
}

export function AnswerTiles({ options, compact, faceDown, chosen, onChoose }: Props): ReactNode {
  const abreast = useFitsTwoAbreast(options);
  const place = abreast ? styles.half : styles.whole;
  const tile = [styles.tile, abreast ? styles.square : styles.bar, compact && styles.compact];
  return (
    <View role="group" aria-label="Answers" aria-hidden={faceDown} style={styles.grid}>
      {options.map((option, index) => {
        const hue = OPTION_HUES[index]!;
        const lit = !faceDown && (chosen === undefined || chosen === index);
        const face = (
          <>
            <Icon
              name={chosen === index ? 'lock-closed' : OPTION_SHAPES[index]!}
              size={22}
              colour={lit ? palette.ground : hue}
            />
            <AppText
              variant={compact && !abreast ? 'heading' : 'figure'}
              ink={lit ? 'ground' : 'meta'}
              centred={abreast}
              style={[!abreast && styles.words, faceDown && styles.hidden]}
            >
              {option}
            </AppText>
          </>
        );
        const fill = { backgroundColor: lit ? hue : tint(hue) };
        return faceDown ? (
          <View key={index} style={place}>
            <View style={[tile, fill]}>{face}</View>
          </View>
        ) : (
          <PopIn key={index} style={place}>
            <Touchable
              aria-label={chosen === index ? `${option}, your answer` : option}
              disabled={chosen !== undefined}
              onPress={() => onChoose(index)}
              style={[tile, fill]}
            >
              {face}
            </Touchable>
          </PopIn>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.tight },
  half: { flexBasis: '40%', flexGrow: 1 },
  whole: { width: '100%' },
  tile: { flexGrow: 1, alignItems: 'center', borderRadius: corner.card, padding: 12 },
  square: { minHeight: 116, justifyContent: 'center', gap: gap.hair },
  bar: { minHeight: 64, flexDirection: 'row', gap: 12, paddingHorizontal: gap.base },
  compact: { minHeight: 48, paddingVertical: 6 },
  words: { flex: 1, minWidth: 0 },
  hidden: { opacity: 0 },
});
