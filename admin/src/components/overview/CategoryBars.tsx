import type { Category } from '@vrelo/core';
import { Bar, BarChart, LabelList, XAxis, YAxis } from 'recharts';
import { colourOf } from '../ui/tone';

interface CategoryBarsProps {
  bars: { category: Category; name: string; count: number }[];
}

export function CategoryBars({ bars }: CategoryBarsProps) {
  return (
    <BarChart
      responsive
      width="100%"
      height="100%"
      layout="vertical"
      margin={{ right: 40 }}
      accessibilityLayer={false}
      data={bars.map((bar) => ({ ...bar, fill: colourOf(bar.category) }))}
    >
      <XAxis type="number" domain={[0, 'dataMax']} hide />
      <YAxis
        type="category"
        dataKey="name"
        width={104}
        interval={0}
        axisLine={false}
        tickLine={false}
        tick={{ fill: colourOf('muted') }}
      />
      <Bar dataKey="count" barSize={20} radius={6} minPointSize={2} isAnimationActive={false}>
        <LabelList
          dataKey="count"
          position="right"
          offset={8}
          fill={colourOf('ink')}
          fontWeight={600}
        />
      </Bar>
    </BarChart>
  );
}
