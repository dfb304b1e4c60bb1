import { type DiaryNote, splitAtMatches } from '@psolace/core/notes';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/use-theme';
import { useTranslation } from '@/hooks/use-translation';
import { formatDate } from '@/i18n/format';

const PREVIEW_LINE_COUNT = 5;

interface NoteCardProps {
  note: DiaryNote;
  searchText: string;
}

export function NoteCard({ note, searchText }: NoteCardProps): ReactNode {
  const { t } = useTranslation('notes');
  const { colors } = useTheme();
  const isFromEntry = note.source === 'entry';
  return (
    <Touchable
      label={`${formatDate(note.date, 'longDayYear')}: ${note.text}`}
      accessibilityHint={t(isFromEntry ? 'opensEntry' : 'opensNote')}
      onPress={() => router.navigate(isFromEntry ? `/entry/${note.date}` : `/notes/${note.id}`)}
    >
      <Card gap="xs">
        <Row justify="space-between" wrap>
          <AppText variant="secondary" weight="semiBold" color="primary">
            {formatDate(note.date, 'weekdayDayMonth')}
          </AppText>
          {isFromEntry && <Badge tone="neutral" label={t('fromEntry')} />}
        </Row>
        {/* A search result is shown whole, because its match may be past the preview. */}
        <AppText numberOfLines={searchText ? undefined : PREVIEW_LINE_COUNT}>
          {splitAtMatches(note.text, searchText).map(({ text, isMatch }, index) =>
            isMatch ? (
              <AppText
                key={index}
                weight="semiBold"
                style={{ backgroundColor: colors.primaryContainer }}
              >
                {text}
              </AppText>
            ) : (
              text
            ),
          )}
        </AppText>
      </Card>
    </Touchable>
  );
}
