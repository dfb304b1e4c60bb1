import type { DateRange } from '@psolace/core/dates';
import {
  COMPARISON_LAG_DAYS,
  type ComparisonSelection,
  type FactorSelection,
  getFactorRange,
} from '@psolace/core/overview';
import { SYMPTOM_SERIES_NAMES, type SymptomSeriesName } from '@psolace/core/statistics';
import { type ReactNode, useState } from 'react';

import { getSeriesLabel } from '@/components/charts/chart-content';
import { AppText } from '@/components/ui/AppText';
import { useTranslation } from '@/hooks/use-translation';
import { describeTriggerTag } from '@/i18n/describe-entry';

import { AnswerOptions, TagOptions } from './FactorOptions';
import { InlineSelect } from './InlineSelect';
import { OptionChips } from './OptionChips';

interface PickerProps {
  selection: ComparisonSelection;
  onChange: (selection: ComparisonSelection) => void;
}

export function FactorPicker({
  selection,
  onChange,
  range,
}: PickerProps & { range: DateRange }): ReactNode {
  const { t } = useTranslation('overview');
  const { source, factor } = selection;
  return (
    <InlineSelect<FactorSelection>
      label={t('comparison.factorPicker')}
      valueText={source === 'tag' ? describeTriggerTag(factor) : getSeriesLabel(factor)}
      onChange={(factorSelection) => onChange({ ...selection, ...factorSelection })}
    >
      {(selectFactor) => (
        <>
          <AnswerOptions
            groups={['wellbeing', 'lifestyle']}
            value={source === 'field' ? factor : null}
            onChange={(name) => selectFactor({ source: 'field', factor: name })}
          />
          <TagOptions
            range={getFactorRange(range, selection.lagDays)}
            value={source === 'tag' ? factor : null}
            onChange={(tag) => selectFactor({ source: 'tag', factor: tag })}
          />
        </>
      )}
    </InlineSelect>
  );
}

export function SymptomPicker({ selection, onChange }: PickerProps): ReactNode {
  const { t } = useTranslation('overview');
  const label = t('comparison.symptomPicker');
  return (
    <InlineSelect<SymptomSeriesName>
      label={label}
      valueText={getSeriesLabel(selection.symptom)}
      onChange={(symptom) => onChange({ ...selection, symptom })}
    >
      {(selectSymptom) => (
        <OptionChips
          label={label}
          options={SYMPTOM_SERIES_NAMES}
          getLabel={getSeriesLabel}
          value={selection.symptom}
          onChange={selectSymptom}
        />
      )}
    </InlineSelect>
  );
}

export function LagPicker({ selection, onChange }: PickerProps): ReactNode {
  const { t } = useTranslation('overview');
  const label = t('comparison.lagPicker');
  const getLagLabel = (count: number): string => t('comparison.lags', { count });
  // A trigger pattern opens the comparison with its own delay, which need not be a standard one.
  const [options] = useState(() =>
    [...new Set([...COMPARISON_LAG_DAYS, selection.lagDays])].sort(
      (first, second) => first - second,
    ),
  );
  return (
    <InlineSelect<number>
      compact
      label={label}
      valueText={getLagLabel(selection.lagDays)}
      onChange={(lagDays) => onChange({ ...selection, lagDays })}
    >
      {(selectLag) => (
        <>
          <AppText color="textSecondary">{t('comparison.lagHint')}</AppText>
          <OptionChips
            label={label}
            options={options}
            getLabel={getLagLabel}
            value={selection.lagDays}
            onChange={selectLag}
          />
        </>
      )}
    </InlineSelect>
  );
}
