import {
  BUNDLED_PLAN,
  corner,
  getVenueMap,
  palette,
  PIN_CATEGORIES,
  type MapPointInput,
  type VenueMap,
} from '@arena/shared';
import { Box, FormHelperText, Stack } from '@mui/material';
import type { KeyboardEvent, MouseEvent, ReactElement } from 'react';
import { useInput, useRecordContext } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { Loaded, NothingHere, useEndpoint } from '../frame';

const BUNDLED = `data:image/svg+xml,${encodeURIComponent(BUNDLED_PLAN.svg)}`;
const STEP = 0.01;
const ARROWS: Record<string, [number, number]> = {
  ArrowLeft: [-STEP, 0],
  ArrowRight: [STEP, 0],
  ArrowUp: [0, -STEP],
  ArrowDown: [0, STEP],
};

const onPlan = (fraction: number): number => Math.round(Math.min(Math.max(fraction, 0), 1) * 1000) / 1000;

type DotProps = Pick<MapPointInput, 'x' | 'y'> & { colour: string; title: string; chosen?: boolean };

const Dot = ({ x, y, colour, title, chosen }: DotProps): ReactElement => (
  <Box
    title={title}
    style={{ left: `${x * 100}%`, top: `${y * 100}%`, background: colour }}
    sx={{
      position: 'absolute',
      width: chosen ? 26 : 14,
      height: chosen ? 26 : 14,
      translate: '-50% -50%',
      borderRadius: '50%',
      border: chosen ? `4px solid ${palette.headline}` : `2px solid ${palette.ground}`,
      outline: chosen ? `2px solid ${palette.ground}` : 'none',
    }}
  />
);

function Plan({ venue, points }: VenueMap): ReactElement {
  const ownId = useRecordContext()?.id;
  const [level, category] = useWatch<MapPointInput, ['level', 'category']>({ name: ['level', 'category'] });
  const [across, down] = [useInput({ source: 'x' }), useInput({ source: 'y' })];
  const [x, y] = [across.field.value, down.field.value];
  const isPlaced = typeof x === 'number' && typeof y === 'number';
  const problem = across.fieldState.error?.message;

  function place(nextX: number, nextY: number): void {
    across.field.onChange(onPlan(nextX));
    down.field.onChange(onPlan(nextY));
  }
  function placeAtPointer({ currentTarget, clientX, clientY }: MouseEvent): void {
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    place((clientX - left) / width, (clientY - top) / height);
  }
  function nudge(press: KeyboardEvent): void {
    const move = ARROWS[press.key];
    if (!move) return;
    press.preventDefault();
    if (isPlaced) place(x + move[0], y + move[1]);
    else place(0.5, 0.5);
  }

  return (
    <Stack alignItems="center" gap={1}>
      <Box
        role="application"
        aria-label="Floor plan"
        aria-describedby={across.id}
        tabIndex={0}
        onClick={placeAtPointer}
        onKeyDown={nudge}
        sx={{
          position: 'relative',
          cursor: 'crosshair',
          bgcolor: palette.ground,
          borderRadius: `${corner.card}px`,
        }}
      >
        <Box
          component="img"
          alt=""
          draggable={false}
          src={venue.floorPlanUrl ?? BUNDLED}
          sx={{ display: 'block', width: 420, maxWidth: '100%' }}
        />
        {points
          .filter((point) => point.level === level && point.id !== ownId)
          .map((point) => (
            <Dot
              key={point.id}
              x={point.x}
              y={point.y}
              title={point.name}
              colour={PIN_CATEGORIES[point.category].colour}
            />
          ))}
        {isPlaced && (
          <Dot
            chosen
            x={x}
            y={y}
            title="This pin"
            colour={PIN_CATEGORIES[category]?.colour ?? palette.accent}
          />
        )}
      </Box>
      <FormHelperText id={across.id} error={Boolean(problem)} aria-live="polite">
        {isPlaced
          ? `${Math.round(x * 100)}% across, ${Math.round(y * 100)}% down. Click, or use the arrow keys, to move it.`
          : (problem ?? 'Click the plan to place the pin. The dots are the other pins on this level.')}
      </FormHelperText>
    </Stack>
  );
}

/** Sets a pin's `x` and `y` on the plan of the form's venue. */
export function PlanInput(): ReactElement {
  const venueId = useWatch<MapPointInput, 'venueId'>({ name: 'venueId' });
  const map = useEndpoint(getVenueMap, { params: { venueId } }, { enabled: Boolean(venueId) });
  if (!venueId) return <NothingHere title="Choose a venue">Its floor plan will appear here.</NothingHere>;
  return <Loaded query={map}>{(venueMap) => <Plan {...venueMap} />}</Loaded>;
}
