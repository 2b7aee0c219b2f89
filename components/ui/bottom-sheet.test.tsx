import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { AppText, BottomSheet, showToast, ToastHost } from '@/components/ui';
import { themes } from '@/constants/theme';
import { ThemeContext } from '@/context/theme-context';
import { pressButton } from '@/dev/testing/screen-steps';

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

it('closes at once without unsaved changes', async () => {
  const onClose = jest.fn();
  await renderAsync(<Host onClose={onClose} />);

  await pressButton('Close');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('asks before dropping unsaved changes', async () => {
  const onClose = jest.fn();
  await renderAsync(<Host hasUnsavedChanges onClose={onClose} />);

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

it('asks within its own modal, because iOS cannot dismiss two at once', async () => {
  await renderAsync(<Host hasUnsavedChanges />);

  await pressButton('Close');

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

it('returns to the sheet when the back button answers the question', async () => {
  await renderAsync(<Host hasUnsavedChanges />);
  await pressButton('Close');

  fireEvent(screen.getByLabelText('Share'), 'requestClose');

  expect(screen.queryByText('Discard changes?')).toBeNull();
  expect(screen.getByText('Content')).toBeOnTheScreen();
});

it('closes once the changes are discarded', async () => {
  const onClose = jest.fn();
  await renderAsync(<Host hasUnsavedChanges onClose={onClose} />);
  await pressButton('Close');

  await pressButton('Discard');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('keeps its toast on screen after it closes', async () => {
  await renderAsync(<Host />);
  act(() => showToast({ message: 'Invitation sent' }));

  await screen.rerenderAsync(<Host isVisible={false} />);

  expect(screen.getByText('Invitation sent')).toBeOnTheScreen();
});
