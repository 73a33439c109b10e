import { ALLERGEN_NAMES, DIET_NAMES, LIMITS } from '@arena/shared';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { NO_NEEDS, useDietaryNeeds } from '../../stores/dietary-needs';
import { corner, palette } from '../../theme';
import { Column, Field, IconButton, Notice, Row } from '..';

interface Props {
  search: string;
  onSearch: (search: string) => void;
  onOpenFilters: () => void;
}

export function ShopSearch({ search, onSearch, onOpenFilters }: Props): ReactNode {
  const { diets, avoid } = useDietaryNeeds();
  const needs = [
    ...diets.map((diet) => DIET_NAMES[diet]),
    ...avoid.map((allergen) => `No ${ALLERGEN_NAMES[allergen].toLowerCase()}`),
  ];
  return (
    <Column>
      <Row>
        <Column grow>
          <Field
            label="Search the menu"
            hideLabel
            icon="search"
            placeholder="Search the menu"
            value={search}
            onChangeText={onSearch}
            maxLength={LIMITS.nameLength}
            autoCorrect={false}
            returnKeyType="search"
            end={
              search ? (
                <IconButton
                  icon="close-circle"
                  label="Clear search"
                  ink="meta"
                  onPress={() => onSearch('')}
                />
              ) : null
            }
          />
        </Column>
        <IconButton
          icon="options-outline"
          label="Filter by diet and allergens"
          ink={needs.length > 0 ? 'ground' : 'headline'}
          onPress={onOpenFilters}
          style={[styles.filter, needs.length > 0 && styles.filtering]}
        />
      </Row>
      {needs.length > 0 && (
        <Notice
          tone="accent"
          icon="leaf-outline"
          text={needs.join(' · ')}
          action={{ label: 'Clear', onPress: () => useDietaryNeeds.setState(NO_NEEDS) }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  filter: { width: 46, height: 46, borderRadius: corner.control, backgroundColor: palette.chip },
  filtering: { backgroundColor: palette.accent },
});
