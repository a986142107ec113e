import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { NavigationContainer, useNavigation, useRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, PixelRatio, Platform, ScrollView, TextInput } from 'react-native';

import { useConnection } from '@/stores/connection';
import { hideToast } from '@/stores/toasts';

import { Button } from './Button';
import { DateField } from './DateField';
import { KitProvider } from './KitProvider';
import { Row } from './Row';
import { Screen } from './Screen';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

const Stack = createNativeStackNavigator();
const Home = () => <Screen title="Home" back={false} />;

/** Opens `Content` as a link would: alone on the stack. */
function open(Content) {
  render(
    <KitProvider>
      <NavigationContainer>
        <Stack.Navigator initialRouteName="Linked" screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home" component={Home} />
          <Stack.Screen name="Linked">
            {() => (
              <Screen title="Linked">
                <Content />
              </Screen>
            )}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </KitProvider>
  );
}

async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

afterEach(() =>
  act(() => {
    useConnection.setState({ online: true });
    hideToast();
  })
);

test('Back leads to the first screen when there is no history', async () => {
  open(() => null);
  await press('Back');
  expect(await screen.findByRole('heading', { name: 'Home' })).toBeTruthy();
});

test('offline, a change only explains itself, once, and works again online', async () => {
  const save = jest.fn();
  useConnection.setState({ online: false });
  open(() => <Button label="Save" changes onPress={save} />);
  await press('Save');
  await press('Save');
  expect(await screen.findAllByText(/Reconnect to make changes/)).toHaveLength(1);
  expect(save).not.toHaveBeenCalled();

  act(() => useConnection.setState({ online: true }));
  await press('Save');
  expect(save).toHaveBeenCalledTimes(1);
});

test('a sheet can navigate, and closes when its screen is left', async () => {
  function Leave() {
    const navigation = useNavigation();
    return (
      <Button label={`Leave ${useRoute().name}`} onPress={() => navigation.navigate('Home')} />
    );
  }
  open(function Menu() {
    const [shown, setShown] = useState(true);
    return (
      <Sheet open={shown} onClose={() => setShown(false)} title="Menu">
        <Leave />
      </Sheet>
    );
  });
  await press('Leave Linked');
  expect(await screen.findByRole('heading', { name: 'Home' })).toBeTruthy();
});

test('a sheet asks before typed text is lost', async () => {
  open(function Form() {
    const [shown, setShown] = useState(true);
    const [text, setText] = useState('');
    return (
      <Sheet open={shown} onClose={() => setShown(false)} title="Ask" dirty={text !== ''}>
        <TextField label="Message" value={text} onChangeText={setText} />
      </Sheet>
    );
  });
  fireEvent.changeText(await screen.findByLabelText('Message'), 'For the shelves');
  await press('Close');
  await press('Keep editing');
  expect(await screen.findByDisplayValue('For the shelves')).toBeTruthy();

  await press('Close');
  await press('Discard');
  expect(await screen.findByRole('heading', { name: 'Linked' })).toBeTruthy();
  expect(screen.queryAllByLabelText('Message').length).toBe(0);
});

test('the field being typed in stays above the keyboard, in a sheet and as it grows', async () => {
  open(() => (
    <Sheet open onClose={() => {}} title="Ask">
      <TextField label="Message" value="" multiline />
    </Sheet>
  ));
  const field = await screen.findByLabelText('Message');
  let height = 100;
  const focus = jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureLayout: (_within, report) => report(0, 420, 300, height) });
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

  fireEvent(field, 'layout', { nativeEvent: { layout: { height: 400 } } });
  fireEvent(field, 'contentSizeChange');
  height = 120;
  fireEvent(field, 'contentSizeChange');
  focus.mockRestore();
  // Android's own scroll view does this.
  expect(scrollTo.mock.calls.flat()).toEqual(Platform.OS === 'ios' ? [{ y: 160 }, { y: 180 }] : []);
});

test('a row keeps room for its words that grows with the text size', async () => {
  open(() => <Row title="Drill" value="On loan" />);
  let words = await screen.findByText('Drill');
  while (!words.props.style?.flexGrow) words = words.parent;
  const flexBasis = 112 * PixelRatio.getFontScale();
  expect(words.props.style).toMatchObject({ flexBasis, flexShrink: 0 });
});

test('a field’s error is read out', async () => {
  open(() => <TextField label="Name" value="" error="Enter a name." />);
  await screen.findByText('Enter a name.');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Enter a name.');
});

test.each([0, 23])('a day picked at hour %i stays that day', async (hour) => {
  const change = jest.fn();
  open(() => <DateField label="From" value="2027-03-14" onChange={change} />);
  await press('From');

  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType('DateTimePicker').props;
  expect(picker.value.toDateString()).toBe('Sun Mar 14 2027');
  picker.onValueChange({}, new Date(2027, 10, 7, hour, 30));
  expect(change).toHaveBeenCalledWith('2027-11-07');
});
