import { BODY_SIDES } from '@psolace/core/photos';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/layout';
import type { BodyPointSummary } from '@/db/repositories/body-points';
import { useBodyPointSelection } from '@/hooks/photos/use-body-point-selection';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTranslation } from '@/hooks/use-translation';
import { describeBodyPoint } from '@/i18n/describe-photo';

import { BodyFigure } from './BodyFigure';
import { NewPointCard } from './NewPointCard';
import { SiteListSheet } from './SiteListSheet';
import { StoredPointCard } from './StoredPointCard';

/** A larger figure would push Add photo off the screen of a typical phone. */
const FIGURE_MAX_WIDTH = 146;
/** The padding of the screen and of the card, on one side. */
const FIGURE_MARGIN = 2 * spacing.lg;

export function JournalScreen({ points }: { points: BodyPointSummary[] }): ReactNode {
  const { t } = useTranslation('photos');
  const { width } = useWindowDimensions();
  const [isListOpen, setIsListOpen] = useState(false);
  const { storedPoint, newPoint, selectPoint, selectPosition, selectSite } =
    useBodyPointSelection(points);
  const selectedPoint = newPoint ?? storedPoint;
  useAnnouncement(
    selectedPoint && t('journal.selected', { label: describeBodyPoint(selectedPoint) }),
  );

  const photoCount = points.reduce((sum, point) => sum + point.photoCount, 0);
  const totalsText = `${t('spotCount', { count: points.length })} · ${t('photoCount', { count: photoCount })}`;
  const openList = (): void => setIsListOpen(true);

  return (
    <Screen
      navigation="none"
      eyebrow={points.length > 0 ? totalsText : t('journal.emptyEyebrow')}
      title={t('title')}
      headerAction={<IconButton icon="list" label={t('siteList.title')} onPress={openList} />}
    >
      <Card>
        <Row justify="center">
          {BODY_SIDES.map((side) => (
            <BodyFigure
              key={side}
              side={side}
              width={Math.min(FIGURE_MAX_WIDTH, width / 2 - FIGURE_MARGIN)}
              points={points}
              selectedPointId={storedPoint?.id}
              newPosition={newPoint}
              onTap={selectPosition}
            />
          ))}
        </Row>
      </Card>
      {newPoint && <NewPointCard key={newPoint.id} bodyPoint={newPoint} />}
      {storedPoint && <StoredPointCard key={storedPoint.id} bodyPoint={storedPoint} />}
      {!selectedPoint && (
        <Card>
          <AppText role="heading" variant="heading">
            {t('journal.emptyTitle')}
          </AppText>
          <AppText color="textSecondary">{t('journal.emptyMessage')}</AppText>
          <Button
            variant="tonal"
            icon="list"
            label={t('journal.chooseFromList')}
            onPress={openList}
          />
        </Card>
      )}
      {isListOpen && (
        <SiteListSheet
          points={points}
          onSelectPoint={selectPoint}
          onSelectSite={selectSite}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </Screen>
  );
}
