import {fireEvent, render, screen} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import {ScrollView, View} from 'react-native';
import {spacing} from '../theme/tokens';
import {FormScrollView} from './FormScrollView';
import {TextField} from './TextField';

const VIEWPORT = {top: 100, height: 300};

type Frame = typeof VIEWPORT;

const createMeasure =
  ({top, height}: Frame) =>
  (callback: (...frame: number[]) => void) =>
    callback(0, top, 360, height);

function Form() {
  const {control} = useForm({defaultValues: {name: ''}});
  return (
    <FormScrollView testID="form">
      <TextField control={control} name="name" label="Name" />
    </FormScrollView>
  );
}

/** Focuses a field at `fieldFrame`, and returns the mock of `scrollTo`. */
function renderFocusedField(fieldFrame: Frame) {
  render(<Form />);
  const scrollView = screen.UNSAFE_getByType(ScrollView).instance;
  scrollView.getNativeScrollRef.mockReturnValue({
    measureInWindow: createMeasure(VIEWPORT),
  });
  screen
    .UNSAFE_getByType(TextField)
    .findByType(View)
    .instance.measureInWindow.mockImplementation(createMeasure(fieldFrame));
  fireEvent(screen.getByLabelText('Name'), 'focus');
  return scrollView.scrollTo;
}

const resizeViewport = () => fireEvent(screen.getByTestId('form'), 'layout');

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('a field below the viewport scrolls up to its lower edge', () => {
  const scrollTo = renderFocusedField({top: 450, height: 80});

  resizeViewport();

  expect(scrollTo).toHaveBeenCalledWith({y: 130 + spacing.md});
});

test('a field that is taller than the viewport scrolls up to its label', () => {
  const scrollTo = renderFocusedField({top: 150, height: 400});

  resizeViewport();

  expect(scrollTo).toHaveBeenCalledWith({y: 50});
});

test('a visible field does not scroll', () => {
  const scrollTo = renderFocusedField({top: 150, height: 80});

  resizeViewport();

  expect(scrollTo).not.toHaveBeenCalled();
});

test('a field that has lost the focus does not scroll', () => {
  const scrollTo = renderFocusedField({top: 450, height: 80});
  fireEvent(screen.getByLabelText('Name'), 'blur');

  resizeViewport();

  expect(scrollTo).not.toHaveBeenCalled();
});
