import {
  BODY_REGIONS,
  type BodyRegion,
  calculateBodySurfaceAreaPercent,
  HANDPRINT_RANGES,
} from '@psolace/core/entries';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { NumberField } from '@/components/ui/NumberField';
import { Row } from '@/components/ui/Row';
import { useEntryFormContext } from '@/hooks/entries/use-entry-form';
import { useTranslation } from '@/hooks/use-translation';
import { formatNumber } from '@/i18n/format';

const ZERO_HANDPRINTS: Record<BodyRegion, number> = { head: 0, arms: 0, trunk: 0, legs: 0 };

/** The four regions are one answer: counting one of them sets the others to 0. */
export function HandprintsField(): ReactNode {
  const { t } = useTranslation('programs');
  const { control } = useEntryFormContext();
  const { field, formState } = useController({ control, name: 'handprints' });
  // A region whose text was deleted counts as 0, but stays blank so that it can be retyped.
  const [blankRegion, setBlankRegion] = useState<BodyRegion | null>(null);
  const percent = calculateBodySurfaceAreaPercent(field.value);
  const isInRange = BODY_REGIONS.every(
    (region) => (field.value?.[region] ?? 0) <= HANDPRINT_RANGES[region].max,
  );

  const changeRegion = (region: BodyRegion, count: number | null): void => {
    const handprints = { ...ZERO_HANDPRINTS, ...field.value, [region]: count ?? 0 };
    const isUnanswered = count === null && calculateBodySurfaceAreaPercent(handprints) === 0;
    setBlankRegion(count === null ? region : null);
    field.onChange(isUnanswered ? null : handprints);
  };

  const setAllToZero = (): void => {
    setBlankRegion(null);
    field.onChange(ZERO_HANDPRINTS);
  };

  return (
    <Column gap="sm">
      <FieldLabel label={t('questions.handprints.title')} hint={t('questions.handprints.hint')} />
      {BODY_REGIONS.map((region) => {
        const count = field.value?.[region] ?? null;
        return (
          <NumberField
            key={region}
            label={t(`questions.handprints.regions.${region}`)}
            hint={t('questions.handprints.max', { max: HANDPRINT_RANGES[region].max })}
            error={formState.errors.handprints?.[region]?.message}
            range={HANDPRINT_RANGES[region]}
            value={region === blankRegion && count === 0 ? null : count}
            onChange={(nextCount) => changeRegion(region, nextCount)}
          />
        );
      })}
      {percent === null && (
        <Button
          compact
          variant="tonal"
          label={t('questions.handprints.none')}
          onPress={setAllToZero}
        />
      )}
      {percent !== null && isInRange && (
        <Row justify="space-between" wrap>
          <AppText weight="semiBold" color="primary">
            {t('questions.handprints.total', { percent: formatNumber(percent) })}
          </AppText>
          <Button
            compact
            variant="tonal"
            label={t('questions.handprints.reset')}
            accessibilityLabel={t('questions.handprints.resetLabel')}
            onPress={() => field.onChange(null)}
          />
        </Row>
      )}
    </Column>
  );
}
