import { fireEvent, screen } from '@testing-library/react-native';
import { getSpokenText } from '../../src/domain/richText/spokenText';
import { tapControl, tapElement } from './renderApp';

/** Opens the lesson of `concept` from Home, through the search. */
export async function openLesson(concept) {
  await tapControl(/^Lessons, /);
  await tapControl('Search lessons');
  fireEvent.changeText(
    screen.getByPlaceholderText('Search lessons'),
    concept.title,
  );
  await tapControl(concept.title);
}

export function selectCheckpointOption(option) {
  fireEvent.press(screen.getAllByLabelText(getSpokenText(option.text)).at(-1));
}

/** Answers every checkpoint of `examples` correctly, up to and including "Finish lesson". */
export async function walkExamples(examples) {
  for (const { checkpoint } of examples.flatMap(example => example.steps)) {
    if (checkpoint) {
      selectCheckpointOption(checkpoint.options.find(option => option.correct));
    }
    // A query by label is several times faster than one by role and name.
    await tapElement(
      screen.getByLabelText(/^(Next step|Next example|Finish lesson)$/),
    );
  }
}
