import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { LessonWidget } from '../../src/components/lessons/widgets/LessonWidget';
import { colors, sizes, spacing } from '../../src/config/theme';
import { widgetConfigSchema } from '../../src/domain/widgets/widgetConfig';
import { NUMBER_WIDGET_SAMPLES } from './numberWidgetSamples';
import { SHAPE_WIDGET_SAMPLES } from './shapeWidgetSamples';

const SAMPLES = [...NUMBER_WIDGET_SAMPLES, ...SHAPE_WIDGET_SAMPLES];

interface WidgetGalleryProps {
  /** `sample` holds comma-separated prefixes of the sample names to show; the default is all. */
  params: URLSearchParams;
}

export function WidgetGallery({ params }: WidgetGalleryProps): ReactNode {
  const prefixes = (params.get('sample') ?? '').split(',');
  const samples = SAMPLES.filter(({ name }) =>
    prefixes.some(prefix => name.startsWith(prefix)),
  );
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      {samples.map(({ name, skill, config }) => (
        <View key={name} testID={name}>
          <LessonWidget
            skill={skill}
            config={widgetConfigSchema.parse(config)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.columnMaxWidth,
    gap: spacing.xl,
    padding: spacing.lg,
  },
});
