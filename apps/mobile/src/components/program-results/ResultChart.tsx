import type { ReactNode } from 'react';

import { Chart } from '@/components/charts/Chart';
import type { ChartContent } from '@/components/charts/chart-content';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

interface ResultChartProps {
  title: string;
  subtitle: string;
  content: ChartContent;
}

export function ResultChart({ title, subtitle, content }: ResultChartProps): ReactNode {
  return (
    <Card>
      <ListRow title={title} subtitle={subtitle} />
      <Chart content={content} opensEntries />
    </Card>
  );
}
