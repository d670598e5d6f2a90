import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { LessonContent } from '../../domain/lessons';
import { Card } from '../common/Card';
import { FigureView } from '../richText/FigureView';
import { RichText } from '../richText/RichText';

interface IdeaCardProps {
  content: LessonContent;
}

export function Introduction({ content }: IdeaCardProps): ReactElement {
  return (
    <View style={styles.introduction}>
      <RichText source={content.introduction} variant="problem" />
    </View>
  );
}

export function FigureCard({ content }: IdeaCardProps): ReactElement | null {
  if (content.figure === undefined) {
    return null;
  }
  return (
    <Card>
      <FigureView figureId={content.figure} />
      {content.figureCaption !== undefined && (
        <RichText source={content.figureCaption} variant="problem" />
      )}
    </Card>
  );
}

export function SectionCards({ content }: IdeaCardProps): ReactElement[] {
  return content.sections.map(section => (
    <Card key={section}>
      <RichText source={section} />
    </Card>
  ));
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.xs },
});
