import { CONCEPT_SUMMARIES, getConcept } from '../../../src/catalog/concepts';
import {
  getBandGrades,
  getLessonContent,
  listGradeBands,
} from '../../../src/domain/lessons';
import { formatGradeRange } from '../../../src/i18n/formatters';
import { openLesson, walkExamples } from '../../support/lessonActions';
import {
  readStoredRecords,
  renderHome,
  tapControl,
} from '../../support/renderApp';

test.each(CONCEPT_SUMMARIES.map(({ id }) => id))(
  'the lesson %s can be walked to its end in every grade band',
  async conceptId => {
    const concept = getConcept(conceptId);
    const [firstBand, ...laterBands] = listGradeBands(concept);
    const { storage } = await renderHome('kangaroo-1');
    await openLesson(concept);

    await tapControl('See an example');
    await walkExamples(getLessonContent(concept, firstBand).examples);
    for (const gradeBand of laterBands) {
      await tapControl('Example', 'tab');
      await tapControl(
        formatGradeRange(getBandGrades(gradeBand, concept)),
        'radio',
      );
      await walkExamples(getLessonContent(concept, gradeBand).examples);
    }
    await tapControl('Idea', 'tab');

    expect(await readStoredRecords(storage, 'lessonCompletions')).toMatchObject(
      [{ conceptId }],
    );
  },
);
