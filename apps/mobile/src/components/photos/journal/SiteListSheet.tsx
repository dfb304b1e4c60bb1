import {
  BODY_SITE_GROUPS,
  type BodyPoint,
  type BodySite,
  type BodySiteName,
  isPairedSite,
  LATERALITIES,
} from '@psolace/core/photos';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import type { BodyPointSummary } from '@/db/repositories/body-points';
import { useTranslation } from '@/hooks/use-translation';
import { describeBodyPoint, describeBodySite } from '@/i18n/describe-photo';

interface SiteListSheetProps {
  points: BodyPointSummary[];
  onSelectPoint: (bodyPoint: BodyPoint) => void;
  onSelectSite: (site: BodySite) => void;
  onClose: () => void;
}

/** Selects without the figure: with a screen reader, or a site that the figure does not show. */
export function SiteListSheet({
  points,
  onSelectPoint,
  onSelectSite,
  onClose,
}: SiteListSheetProps): ReactNode {
  const { t } = useTranslation('photos');

  function selectPoint(point: BodyPoint): void {
    onSelectPoint(point);
    onClose();
  }

  function selectSite(site: BodySite): void {
    onSelectSite(site);
    onClose();
  }

  return (
    <Sheet visible title={t('siteList.title')} onClose={onClose}>
      {points.length > 0 && (
        <Section title={t('siteList.yourSpots')}>
          {points.map((point) => (
            <ListRow
              key={point.id}
              icon={point.isPrivate ? 'lock-closed-outline' : 'images-outline'}
              title={describeBodyPoint(point)}
              subtitle={[
                t(`sides.${point.side}`),
                t('photoCount', { count: point.photoCount }),
                ...(point.isPrivate ? [t('siteList.private')] : []),
              ].join(' · ')}
              onPress={() => selectPoint(point)}
            />
          ))}
        </Section>
      )}
      {BODY_SITE_GROUPS.map((group) => (
        <Section key={group.name} title={t(`siteList.groups.${group.name}`)}>
          {group.siteNames.map((name) => (
            <SiteRow key={name} name={name} onSelect={selectSite} />
          ))}
        </Section>
      ))}
    </Sheet>
  );
}

interface SiteRowProps {
  name: BodySiteName;
  onSelect: (site: BodySite) => void;
}

function SiteRow({ name, onSelect }: SiteRowProps): ReactNode {
  const { t } = useTranslation('photos');
  const lateralities = isPairedSite(name) ? LATERALITIES : [null];
  return (
    <Row wrap>
      <AppText aria-hidden weight="medium">
        {t(`sites.${name}`)}
      </AppText>
      <Row style={styles.buttons}>
        {lateralities.map((laterality) => (
          <Button
            key={laterality ?? name}
            compact
            variant="tonal"
            label={laterality ? t(`lateralities.${laterality}`) : t('siteList.choose')}
            accessibilityLabel={describeBodySite({ name, laterality })}
            onPress={() => onSelect({ name, laterality })}
          />
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  buttons: { marginLeft: 'auto' },
});
