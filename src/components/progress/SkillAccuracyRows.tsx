import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CONCEPT_SUMMARIES } from '../../catalog/concepts';
import { colors, radii, skillColors, spacing } from '../../config/theme';
import { getTally } from '../../domain/accuracy';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useFocusedSelector } from '../../hooks/useStore';
import {
  selectConceptTallies,
  selectSkillTallies,
} from '../../store/accuracySelectors';
import { SKILLS, type Skill } from '../../types/content';
import { EnterTransition } from '../common/EnterTransition';
import { SkillTile } from '../common/SkillTile';
import { AccuracyRow } from './AccuracyRow';

interface SkillProps {
  skill: Skill;
}

/** Lists the concepts of `skill`, starting with those that have an attempt. */
function ConceptRows({ skill }: SkillProps): ReactElement {
  const navigation = useRootNavigation();
  const tallies = useFocusedSelector(selectConceptTallies);
  const concepts = CONCEPT_SUMMARIES.filter(concept => concept.skill === skill);
  const orderedConcepts = [
    ...concepts.filter(({ id }) => tallies.has(id)),
    ...concepts.filter(({ id }) => !tallies.has(id)),
  ];
  return (
    <EnterTransition style={styles.concepts}>
      {orderedConcepts.map(({ id, title }) => (
        <AccuracyRow
          key={id}
          title={title}
          titleVariant="captionBold"
          tally={getTally(tallies, id)}
          barColor={skillColors[skill].text}
          onPress={() => navigation.navigate('Lesson', { conceptId: id })}
        />
      ))}
    </EnterTransition>
  );
}

/** Skills expand independently: collapsing an earlier one would move the tapped row off screen. */
function SkillGroup({ skill }: SkillProps): ReactElement {
  const { t } = useTranslation();
  const tallies = useFocusedSelector(selectSkillTallies);
  const [isExpanded, setExpanded] = useState(false);
  return (
    <>
      <AccuracyRow
        title={t(`skills.${skill}`)}
        tally={getTally(tallies, skill)}
        barColor={skillColors[skill].text}
        leading={<SkillTile skill={skill} />}
        isExpanded={isExpanded}
        onPress={() => setExpanded(!isExpanded)}
      />
      {isExpanded && <ConceptRows skill={skill} />}
    </>
  );
}

export function SkillAccuracyRows(): ReactElement[] {
  return SKILLS.map(skill => <SkillGroup key={skill} skill={skill} />);
}

const styles = StyleSheet.create({
  concepts: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.background,
  },
});
