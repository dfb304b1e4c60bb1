import { DLQI_ITEMS, type DlqiAnswer, getDlqiOption } from '@psolace/core/dlqi';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { useTranslation } from '@/hooks/use-translation';

export function DlqiAnswers({ answers }: { answers: DlqiAnswer[] }): ReactNode {
  const { t } = useTranslation('dlqi');
  return (
    <Section title={t('result.answers')}>
      <ListCard>
        {DLQI_ITEMS.map((item, index) => (
          <Column key={item.id} accessible>
            <AppText variant="secondary" color="textSecondary">
              {index + 1}. {t(`itemSubjects.${item.id}`)}
            </AppText>
            <AppText weight="semiBold">
              {t(`options.${getDlqiOption(item, answers[index])}`)}
            </AppText>
          </Column>
        ))}
      </ListCard>
    </Section>
  );
}
