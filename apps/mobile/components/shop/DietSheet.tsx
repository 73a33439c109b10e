import { ALLERGEN_NAMES, allergenSchema, DIET_NAMES, dietSchema } from '@arena/shared';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { NO_NEEDS, useDietaryNeeds } from '../../stores/dietary-needs';
import { counted } from '../../utils/wording';
import { AppText, Button, Pill, Row, Section, Sheet } from '..';

const toggled = <T,>(list: T[], value: T): T[] =>
  list.includes(value) ? list.filter((other) => other !== value) : [...list, value];

export function DietSheet({ matches, onClose }: { matches: number; onClose: () => void }): ReactNode {
  const { diets, avoid } = useDietaryNeeds();
  const footer = (
    <Row>
      <Button kind="secondary" label="Clear" onPress={() => useDietaryNeeds.setState(NO_NEEDS)} />
      <Button label={`Show ${counted(matches, 'item')}`} onPress={onClose} style={styles.grow} />
    </Row>
  );
  return (
    <Sheet title="Diet and allergens" onClose={onClose} footer={footer}>
      <Section label="Only show">
        <Row wrap style={styles.pills}>
          {dietSchema.options.map((diet) => (
            <Pill
              key={diet}
              label={DIET_NAMES[diet]}
              chosen={diets.includes(diet)}
              onPress={() => useDietaryNeeds.setState({ diets: toggled(diets, diet) })}
            />
          ))}
        </Row>
      </Section>
      <Section label="Allergens to avoid">
        <Row wrap style={styles.pills}>
          {allergenSchema.options.map((allergen) => (
            <Pill
              key={allergen}
              label={ALLERGEN_NAMES[allergen]}
              chosen={avoid.includes(allergen)}
              onPress={() => useDietaryNeeds.setState({ avoid: toggled(avoid, allergen) })}
            />
          ))}
        </Row>
        <AppText variant="small">
          Items whose allergens are not stated are hidden too. With a serious allergy, also tell the lane.
        </AppText>
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 }, pills: { rowGap: 0 } });
