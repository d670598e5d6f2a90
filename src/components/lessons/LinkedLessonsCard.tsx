import type { ReactElement } from 'react';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { formatGradeRange } from '../../i18n/formatters';
import type { ConceptSummary } from '../../types/content';
import { Card } from '../common/Card';
import { CardHeading } from '../common/CardHeading';
import { ListRow } from '../common/ListRow';
import { RowList } from '../common/RowList';
import { SkillTile } from '../common/SkillTile';

interface LinkedLessonsCardProps {
  title: string;
  concepts: readonly ConceptSummary[];
}

export function LinkedLessonsCard({
  title,
  concepts,
}: LinkedLessonsCardProps): ReactElement | null {
  const navigation = useRootNavigation();
  if (concepts.length === 0) {
    return null;
  }
  return (
    <Card>
      <CardHeading>{title}</CardHeading>
      <RowList>
        {concepts.map(concept => (
          <ListRow
            key={concept.id}
            title={concept.title}
            subtitle={formatGradeRange(concept)}
            leading={<SkillTile skill={concept.skill} size={36} />}
            onPress={() => navigation.push('Lesson', { conceptId: concept.id })}
          />
        ))}
      </RowList>
    </Card>
  );
}
