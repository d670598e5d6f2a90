import type { ReactElement } from 'react';
import { Card } from '../../src/components/common/Card';
import { Screen } from '../../src/components/common/Screen';
import { ScreenScrollView } from '../../src/components/common/ScreenScrollView';
import { FittedFigure } from '../../src/components/richText/FittedFigure';
import { RichText } from '../../src/components/richText/RichText';
import { colors } from '../../src/config/theme';
import { composeFigureSvg } from '../../src/domain/figureSvg';
import type { Figure } from '../../src/types/content';
import { MATH_SAMPLES } from './mathSamples';

const FIGURE_SIZE = { width: 240, height: 150 };
const FIGURE_MARKUP = `<path d="M24 4v120h212z" fill="${colors.primaryTint}" stroke="${colors.text}"/><text x="10" y="70">8</text><text x="124" y="144">15</text>`;
const SAMPLE_FIGURE: Figure = {
  ...FIGURE_SIZE,
  svg: composeFigureSvg(
    { ...FIGURE_SIZE, markup: FIGURE_MARKUP, objectNames: [] },
    () => '',
  ),
  altText: 'A right triangle with legs 8 and 15',
};

interface MathGalleryProps {
  /** `page` is a key of `MATH_SAMPLES`, or `figure`; the default is all pages. */
  params: URLSearchParams;
}

export function MathGallery({ params }: MathGalleryProps): ReactElement {
  const isShown = (page: string): boolean =>
    (params.get('page') ?? page) === page;
  const samples = Object.keys(MATH_SAMPLES)
    .filter(isShown)
    .flatMap(page => MATH_SAMPLES[page]);
  return (
    <Screen isNarrow>
      <ScreenScrollView>
        {samples.map(sample => (
          <Card key={sample.source}>
            <RichText variant="problem" {...sample} />
          </Card>
        ))}
        {isShown('figure') && (
          <Card>
            <RichText variant="problem" source="How long is the third side?" />
            <FittedFigure figure={SAMPLE_FIGURE} />
          </Card>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
