import { fireEvent, screen } from '@testing-library/react-native';
import { getSpokenText } from '../../src/domain/richText/spokenText';
import { tapControl } from './renderApp';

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
  fireEvent.press(
    screen
      .getAllByRole('radio', {
        name: getSpokenText(option.text),
        disabled: false,
      })
      .at(-1),
  );
}

/** Answers every checkpoint of `examples` correctly, up to and including "Finish lesson". */
export async function walkExamples(examples) {
  for (const { checkpoint } of examples.flatMap(example => example.steps)) {
    if (checkpoint) {
      selectCheckpointOption(checkpoint.options.find(option => option.correct));
    }
    await tapControl(/^(Next step|Next example|Finish lesson)$/);
  }
}
