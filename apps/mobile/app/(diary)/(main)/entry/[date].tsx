import { isDateInRange, type LocalDate, localDateSchema } from '@psolace/core/dates';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import { EntryForm } from '@/components/entry/EntryForm';
import { ReadOnlyEntry } from '@/components/entry/ReadOnlyEntry';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { useEntryFormData } from '@/hooks/entries/use-entry-form';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { formatDay } from '@/i18n/format';

export default function EntryRoute(): ReactNode {
  const { date } = useLocalSearchParams();
  return v.is(localDateSchema, date) ? <EntryScreen date={date} /> : <NotFoundScreen />;
}

function EntryScreen({ date }: { date: LocalDate }): ReactNode {
  const { t } = useTranslation('entry');
  const today = useToday();
  const query = useEntryFormData(date);
  const header: ScreenHeaderProps = {
    navigation: 'close',
    eyebrow: formatDay(date, today, 'longDay'),
    title: t('title'),
  };

  if (query.data && isDateInRange(date, query.data.editWindow)) {
    return <EntryForm header={header} formData={query.data} />;
  }
  return (
    <Screen {...header}>
      <QueryView query={query} skeletonHeights={[44, 420, 240]}>
        {(formData) => <ReadOnlyEntry {...formData} />}
      </QueryView>
    </Screen>
  );
}
