import { render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import { setWindow } from '../../../test/scheduleSteps';
import { lightTheme } from '../../theme';
import { ListRow, type ListRowProps } from './ListRow';

function renderRow(props: Partial<ListRowProps>) {
  return render(
    <PaperProvider theme={lightTheme}>
      <ListRow title="Parkweg 3" onPress={jest.fn()} {...props} />
    </PaperProvider>,
  );
}

function getTitleColumn() {
  return screen.getByText('Parkweg 3').parent;
}

test("a row's label lists its title, subtitle, value and badges", async () => {
  await renderRow({ subtitle: '1 room', value: 'You', badges: [{ label: '1 fault' }] });

  expect(screen.getByRole('button', { name: 'Parkweg 3, 1 room, You, 1 fault' })).toBeOnTheScreen();
});

test('a badge stays at the end of a wide row', async () => {
  await renderRow({ badges: [{ label: '1 fault' }] });

  expect(getTitleColumn()).not.toContainElement(screen.getByText('1 fault'));
});

test('a badge moves under the title at a width of 320', async () => {
  setWindow({ width: 320 });
  await renderRow({ badges: [{ label: '1 fault' }] });

  expect(getTitleColumn()).toContainElement(screen.getByText('1 fault'));
});

test('a value moves under the title at a font scale of 2', async () => {
  setWindow({ fontScale: 2 });
  await renderRow({ value: 'You' });

  expect(getTitleColumn()).toContainElement(screen.getByText('You'));
});
