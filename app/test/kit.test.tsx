import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { Keyboard, Platform, StatusBar, Text, View } from 'react-native';
import { LightStatusBar } from '../src/components/LightStatusBar';
import { Overlay } from '../src/components/Overlay';
import { useAnnouncement } from '../src/components/use-announcement';
import { Stack } from '../src/routes/navigators';
import { spoken } from './support/speech';

jest.useFakeTimers();

const overlay = (words) => (
  <View>
    <Overlay key={words}>
      <Text>{words}</Text>
    </Overlay>
  </View>
);

test('an overlay closes the keyboard, and on iOS waits until the one before has faded', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  render(overlay('First'));
  screen.getByText('First');
  expect(dismiss).toHaveBeenCalled();

  screen.rerender(overlay('Withdrawn'));
  screen.rerender(overlay('Last'));
  expect(screen.queryByText('Last') === null).toBe(Platform.OS === 'ios');
  act(() => jest.advanceTimersByTime(500));
  screen.getByText('Last');
});

test('a covered screen neither speaks nor colours the status bar', () => {
  function Page({ news, dark }) {
    useAnnouncement(news);
    return dark && <LightStatusBar />;
  }
  const root = createNavigationContainerRef();
  const pages = (news) => (
    <NavigationContainer ref={root}>
      <Stack.Navigator>
        <Stack.Screen name="Dark">{() => <Page dark news={news} />}</Stack.Screen>
        <Stack.Screen name="White">{() => <Page news={news} />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
  render(pages());
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');

  act(() => root.navigate('White'));
  screen.rerender(pages('Offline'));
  expect(screen.UNSAFE_queryByType(StatusBar)).toBeNull();
  expect(spoken()).toEqual(['Offline']);
});
