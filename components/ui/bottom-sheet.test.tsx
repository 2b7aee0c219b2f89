import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { AppText, BottomSheet, showToast, ToastHost } from '@/components/ui';
import { themes } from '@/constants/theme';
import { ThemeContext } from '@/context/theme-context';

type HostProps = { isVisible?: boolean; hasUnsavedChanges?: boolean; onClose?: () => void };

function Host({ isVisible = true, hasUnsavedChanges, onClose = jest.fn() }: HostProps) {
  return (
    <ThemeContext value={themes.dark}>
      <ToastHost />
      <BottomSheet
        title="Share"
        isVisible={isVisible}
        hasUnsavedChanges={hasUnsavedChanges}
        onClose={onClose}
      >
        <AppText>Content</AppText>
      </BottomSheet>
    </ThemeContext>
  );
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

it('closes at once without unsaved changes', () => {
  const onClose = jest.fn();
  render(<Host onClose={onClose} />);

  pressButton('Close');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('asks before dropping unsaved changes', () => {
  const onClose = jest.fn();
  render(<Host hasUnsavedChanges onClose={onClose} />);

  pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

it('asks within its own modal, because iOS cannot dismiss two at once', () => {
  render(<Host hasUnsavedChanges />);

  pressButton('Close');

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

it('returns to the sheet when the back button answers the question', () => {
  render(<Host hasUnsavedChanges />);
  pressButton('Close');

  fireEvent(screen.getByLabelText('Share'), 'requestClose');

  expect(screen.queryByText('Discard changes?')).toBeNull();
  expect(screen.getByText('Content')).toBeOnTheScreen();
});

it('closes once the changes are discarded', () => {
  const onClose = jest.fn();
  render(<Host hasUnsavedChanges onClose={onClose} />);
  pressButton('Close');

  pressButton('Discard');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('keeps its toast on screen after it closes', () => {
  render(<Host />);
  act(() => showToast({ message: 'Invitation sent' }));

  screen.rerender(<Host isVisible={false} />);

  expect(screen.getByText('Invitation sent')).toBeOnTheScreen();
});
