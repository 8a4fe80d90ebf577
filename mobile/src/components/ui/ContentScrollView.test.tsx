import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, type ComponentRef } from 'react';
import { ScrollView, View } from 'react-native';

import { getField } from '../../../test/steps';
import { ContentScrollView } from './ContentScrollView';
import { TextField } from './TextField';

const FULL_HEIGHT = 700;
const HEIGHT_ABOVE_KEYBOARD = 400;

const scrollView = createRef<ComponentRef<typeof ScrollView>>();

function setFieldLayout({ top, height }: { top: number; height: number }) {
  const { measureLayout } = View.prototype as ComponentRef<typeof View>;
  jest.mocked(measureLayout).mockImplementation((_content, onSuccess) => onSuccess(0, top, 300, height));
}

function setViewportHeight(height: number) {
  return fireEvent(screen.getByTestId('content'), 'layout', { nativeEvent: { layout: { height } } });
}

beforeEach(async () => {
  await render(
    <ContentScrollView ref={scrollView} testID="content">
      <TextField label="Note" value="" multiline />
    </ContentScrollView>,
  );
  jest.mocked(scrollView.current!.getInnerViewRef).mockReturnValue({} as never);
  jest.mocked(scrollView.current!.scrollTo).mockClear();
  setFieldLayout({ top: 500, height: 100 });
  await setViewportHeight(FULL_HEIGHT);
  await fireEvent(getField('Note'), 'focus');
});

test('a focused field that is in view stays where it is', () => {
  expect(scrollView.current!.scrollTo).not.toHaveBeenCalled();
});

test('the focused field scrolls into view when the keyboard opens', async () => {
  await setViewportHeight(HEIGHT_ABOVE_KEYBOARD);

  expect(scrollView.current!.scrollTo).toHaveBeenLastCalledWith({ y: 208 });
});

test('the focused field stays in view as it grows', async () => {
  setFieldLayout({ top: 600, height: 150 });
  await fireEvent(getField('Note').parent!, 'layout');

  expect(scrollView.current!.scrollTo).toHaveBeenLastCalledWith({ y: 58 });
});

test('a field that has lost the focus is not followed', async () => {
  await fireEvent(getField('Note'), 'blur');
  await setViewportHeight(HEIGHT_ABOVE_KEYBOARD);

  expect(scrollView.current!.scrollTo).not.toHaveBeenCalled();
});
