import { fireEvent, render, screen } from '@testing-library/react-native';
import { FittedFigure } from '../../../src/components/richText/FittedFigure';
import { RichTextWrapper } from './RichTextWrapper';

const FIGURE = {
  svg: '<svg viewBox="0 0 20 10"><path d="M0 0h20v10z"/></svg>',
  width: 20,
  height: 10,
  altText: 'A triangle',
};

function openModal() {
  render(<FittedFigure figure={FIGURE} />, { wrapper: RichTextWrapper });
  fireEvent.press(screen.getByRole('button', { name: FIGURE.altText }));
}

function queryCloseButton() {
  return screen.queryByRole('button', { name: 'Close picture' });
}

test('opens the modal on a tap', () => {
  openModal();
  expect(queryCloseButton()).toBeOnTheScreen();
});

test('closes the modal with its button', () => {
  openModal();
  fireEvent.press(queryCloseButton());
  expect(queryCloseButton()).toBeNull();
});

test('closes the modal with Android Back', () => {
  openModal();
  fireEvent(queryCloseButton(), 'requestClose');
  expect(queryCloseButton()).toBeNull();
});

test('is a labeled image when it is not enlargeable', () => {
  render(<FittedFigure figure={FIGURE} enlargeable={false} />, {
    wrapper: RichTextWrapper,
  });
  expect(screen.getByRole('img', { name: FIGURE.altText })).toBeOnTheScreen();
});
