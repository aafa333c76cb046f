import { render, screen } from '@testing-library/react-native';

import { ConfirmSheet, DesignSystemProvider } from '@/components';
import { AppError } from '@/models/AppError';

import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { pressButton, runInAct } from '../support/renderApp';

function renderSheet(onConfirm) {
  const adapters = createFakeAdapters();
  const onClose = jest.fn();
  render(
    <DesignSystemProvider host={{ adapters, crashLog: { recordError: jest.fn() } }}>
      <ConfirmSheet
        title="Delete it?"
        confirmLabel="Delete"
        onConfirm={onConfirm}
        onClose={onClose}
      />
    </DesignSystemProvider>,
  );
  return { adapters, onClose };
}

test('a double tap confirms once', async () => {
  const onConfirm = jest.fn(() => new Promise(() => {}));
  renderSheet(onConfirm);

  await pressButton('Delete');
  await pressButton('Delete');

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('a failure is shown in the open sheet', async () => {
  const { onClose } = renderSheet(() =>
    Promise.reject(new AppError('server_unreachable', 'timeout')),
  );

  await pressButton('Delete');

  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('a press gives haptic feedback', async () => {
  const { adapters } = renderSheet(jest.fn());

  await pressButton('Cancel');

  expect(adapters.haptics.playedEffects).toEqual(['press']);
});

test('text follows the system text size', async () => {
  const { adapters } = renderSheet(jest.fn());

  await runInAct(() => adapters.systemPreferences.setValues({ fontScale: 2 }));

  expect(screen.getByText('Cancel')).toHaveStyle({ fontSize: 36 });
});
