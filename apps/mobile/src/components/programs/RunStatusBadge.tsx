import type { ProgramRun } from '@psolace/core/programs';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { useTranslation } from '@/hooks/use-translation';

export function RunStatusBadge({ status }: Pick<ProgramRun, 'status'>): ReactNode {
  const { t } = useTranslation('programs');
  return (
    <Row>
      <Badge
        label={t(`status.${status}`)}
        icon={status === 'completed' ? 'checkmark' : undefined}
        tone={status === 'ended' ? 'neutral' : 'primary'}
      />
    </Row>
  );
}
