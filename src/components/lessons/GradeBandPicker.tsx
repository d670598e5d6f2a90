import type { ReactElement } from 'react';
import { getBandGrades, listGradeBands } from '../../domain/lessons';
import { formatGradeRange } from '../../i18n/formatters';
import type { GradeBand, GradeRange } from '../../types/content';
import { FilterChips } from '../common/FilterChips';

interface GradeBandPickerProps {
  grades: GradeRange;
  gradeBand: GradeBand;
  onSelect(gradeBand: GradeBand): void;
}

export function GradeBandPicker({
  grades,
  gradeBand,
  onSelect,
}: GradeBandPickerProps): ReactElement | null {
  const options = listGradeBands(grades).map(value => ({
    value,
    label: formatGradeRange(getBandGrades(value, grades)),
  }));
  return options.length > 1 ? (
    <FilterChips
      options={options}
      selectedValue={gradeBand}
      onSelect={onSelect}
    />
  ) : null;
}
