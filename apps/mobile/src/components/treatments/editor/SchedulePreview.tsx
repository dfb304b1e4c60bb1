import { getTreatmentEndDate, listNextDueDates, type Schedule } from '@psolace/core/treatments';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useTreatmentFormContext } from '@/hooks/treatments/use-treatment-form';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { describeShortGap } from '@/i18n/describe-dose';
import { formatDay } from '@/i18n/format';
import {
  findShortGapAfterSave,
  listRevisionsAfterSave,
} from '@/services/treatments/edited-schedule';
import type { EditorData } from '@/services/treatments/treatment-editor';

const PREVIEW_DATE_COUNT = 6;

interface SchedulePreviewProps {
  schedule: Schedule;
  editorData: EditorData;
}

export function SchedulePreview({ schedule, editorData }: SchedulePreviewProps): ReactNode {
  const { t } = useTranslation('schedules');
  const today = useToday();
  const { control } = useTreatmentFormContext();
  const [name, startDate, anchorDate] = useWatch({
    control,
    name: ['name', 'startDate', 'anchorDate'],
  });
  const values = { name, startDate, anchorDate, schedule };
  const scheduleRevisions = listRevisionsAfterSave(editorData, values);
  const timeline = { scheduleRevisions, stopDate: null };
  const dueDates = listNextDueDates(
    timeline,
    editorData.limits.minAnchorDate ?? today,
    PREVIEW_DATE_COUNT,
  );
  const endDate = getTreatmentEndDate(timeline);
  const shortGap = findShortGapAfterSave(editorData, values, today);

  return (
    <>
      {shortGap && (
        <Notice
          tone="error"
          title={t('shortGap.title')}
          message={describeShortGap(shortGap, today)}
        />
      )}
      <Card tone="primary" gap="sm">
        <AppText role="heading" variant="label" color="textSecondary">
          {t('preview.title')}
        </AppText>
        <Column role="list" aria-label={t('preview.title')} gap="sm">
          {dueDates.map((date) => (
            <Row key={date} role="listitem">
              <Icon name={date === today ? 'today' : 'calendar-clear-outline'} size={18} />
              <AppText weight="medium">
                {date === today ? t('preview.today') : formatDay(date, today, 'longDay')}
              </AppText>
            </Row>
          ))}
        </Column>
        {endDate !== null && (
          <AppText weight="semiBold">
            {t('preview.lastDay', { date: formatDay(endDate, today, 'longDay') })}
          </AppText>
        )}
        <AppText variant="secondary" color="textSecondary">
          {t(dueDates.length > 0 ? 'preview.check' : 'preview.none')}
        </AppText>
      </Card>
    </>
  );
}
