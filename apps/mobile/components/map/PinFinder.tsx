import {
  PIN_CATEGORIES,
  pinCategorySchema,
  showLevel,
  type MapPoint,
  type PinCategory,
  type VenueMap,
} from '@arena/shared';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { AppText, Button, Column, FilterPills, Notice, Row, Segments, Sheet } from '..';
import { FloorPlan } from './FloorPlan';
import { PinMark } from './PinMark';

type Filter = PinCategory | 'all';
const MOST_SEGMENTS = 3;

const levelsOf = (points: MapPoint[]): number[] =>
  [...new Set(points.map(({ level }) => level))].sort((a, b) => a - b);

/** The plan, with a choice of what to look for and on which level. */
export function PinFinder({ venue, points }: VenueMap): ReactNode {
  const { navigate } = useNavigation();
  const [wantedFilter, setFilter] = useState<Filter>('all');
  const [wantedLevel, setLevel] = useState(0);
  const [opened, open] = useState<MapPoint>();

  const categories = pinCategorySchema.options.filter((one) =>
    points.some(({ category }) => category === one),
  );
  const filter = categories.find((category) => category === wantedFilter) ?? 'all';
  const matching = points.filter(({ category }) => filter === 'all' || category === filter);
  // Only levels that have what is being looked for, so that the plan is never bare.
  const levels = levelsOf(matching);
  const level = levels.includes(wantedLevel) ? wantedLevel : levels[0];
  const LevelChoice = levels.length > MOST_SEGMENTS ? FilterPills : Segments;

  return (
    <Column grow>
      {points.length === 0 ? (
        <Notice text="Nothing is marked on this plan yet. Any steward can show you the way." />
      ) : (
        <FilterPills<Filter>
          label="Show"
          value={filter}
          onChange={setFilter}
          options={[
            { value: 'all', label: 'All' },
            ...categories.map((value) => ({ value, label: PIN_CATEGORIES[value].many })),
          ]}
        />
      )}
      {levelsOf(points).length > 1 && (
        <LevelChoice
          label="Level"
          value={String(level)}
          onChange={(value) => setLevel(Number(value))}
          options={levels.map((value) => ({ value: String(value), label: showLevel(value) }))}
        />
      )}
      <FloorPlan
        key={venue.floorPlanUrl}
        address={venue.floorPlanUrl}
        points={matching.filter((point) => point.level === level)}
        onOpen={open}
        action={
          <Button
            compact
            kind="secondary"
            icon="navigate-outline"
            label="Getting here"
            onPress={() => navigate('GettingHere')}
          />
        }
      />
      {opened && <PinSheet point={opened} onClose={() => open(undefined)} />}
    </Column>
  );
}

function PinSheet({ point, onClose }: { point: MapPoint; onClose: () => void }): ReactNode {
  return (
    <Sheet title={point.name} onClose={onClose}>
      <Row>
        <PinMark category={point.category} />
        <Column grow>
          <AppText variant="strong">
            {PIN_CATEGORIES[point.category].one} · {showLevel(point.level)}
          </AppText>
        </Column>
      </Row>
      {point.note ? <AppText>{point.note}</AppText> : null}
    </Sheet>
  );
}
