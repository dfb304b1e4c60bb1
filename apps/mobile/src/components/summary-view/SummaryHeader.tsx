import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useTranslation } from '@/hooks/use-translation';
import type { SummaryDocument } from '@/i18n/summary/summary-document';

import { SummaryText } from './SummaryText';

/** A longer name would break inside a word at the size of a title. */
const MAX_TITLE_LENGTH = 24;

export function SummaryHeader({ content }: { content: SummaryDocument }): ReactNode {
  const { t } = useTranslation('summaryDocument');
  return (
    <>
      <Card gap="xs">
        <AppText variant="label" color="textSecondary">
          {content.title}
        </AppText>
        <SummaryText
          role="heading"
          variant={content.patientName.length > MAX_TITLE_LENGTH ? 'body' : 'title'}
          weight="bold"
        >
          {content.patientName}
        </SummaryText>
        {content.facts.map((fact) => (
          <SummaryText key={fact} variant="secondary" color="textSecondary">
            {fact}
          </SummaryText>
        ))}
      </Card>
      {content.topics.length > 0 && (
        <Card tone="primary" gap="sm">
          <AppText role="heading" variant="label" color="textSecondary">
            {t('topics')}
          </AppText>
          {content.topics.map((topic, index) => (
            <SummaryText key={index} variant="body">{`${index + 1}. ${topic}`}</SummaryText>
          ))}
        </Card>
      )}
    </>
  );
}
