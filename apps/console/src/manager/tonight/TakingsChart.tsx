import { corner, palette, showClock, showPounds, type Glance } from '@arena/shared';
import type { ReactElement } from 'react';
import { Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis } from 'recharts';

const AXIS = { tick: { fill: palette.meta, fontSize: 12 }, axisLine: false, tickLine: false };

export default function TakingsChart({ quarters }: { quarters: Glance['quarters'] }): ReactElement {
  return (
    <BarChart
      responsive
      title="Paid in each quarter of an hour"
      data={quarters.map(({ from, pence }) => ({ time: showClock(from), pence }))}
      style={{ width: '100%', height: '100%' }}
    >
      <CartesianGrid vertical={false} stroke={palette.hairline} />
      <XAxis dataKey="time" minTickGap={32} {...AXIS} />
      <YAxis width="auto" tickFormatter={(pence) => showPounds(pence).replace('.00', '')} {...AXIS} />
      <Tooltip
        cursor={{ fill: palette.chip }}
        formatter={(pence) => [showPounds(Number(pence)), 'Paid']}
        contentStyle={{
          background: palette.inset,
          borderColor: palette.outline,
          borderRadius: corner.control,
        }}
      />
      <Bar dataKey="pence" fill={palette.accent} radius={[4, 4, 0, 0]} isAnimationActive={false} />
    </BarChart>
  );
}
