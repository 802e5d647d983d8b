import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTimers, renderComponent } from '@test/renderComponent';

import { Button } from '../Button';
import { Sheet } from './Sheet';
import type { ToastOptions } from './Toast';
import { useToast } from './ToastProvider';
import { StackPage } from '../pages/StackPage';

jest.useFakeTimers();

function ToastButton(options: ToastOptions) {
  const { showToast } = useToast();
  return <Button label="Show" onPress={() => showToast(options)} />;
}

function renderToast(options: ToastOptions) {
  renderComponent(<ToastButton {...options} />);
  fireEvent.press(screen.getByText('Show'));
}

it('hides a message after its timeout', async () => {
  renderToast({ message: 'Saved' });
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  await advanceTimers(4000);

  expect(screen.queryByText('Saved')).toBeNull();
});

it('still offers its action after nine seconds', async () => {
  renderToast({ message: 'Deleted', action: { label: 'Undo', onPress: jest.fn() } });

  await advanceTimers(9000);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

it('closes when its action runs', () => {
  const onPress = jest.fn();
  renderToast({ message: 'Deleted', action: { label: 'Undo', onPress } });

  fireEvent.press(screen.getByText('Undo'));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});

it('appears only inside the sheet that covers the page', () => {
  renderComponent(
    <StackPage title="Site">
      <Sheet visible title="Rename" onClose={jest.fn()}>
        <ToastButton message="Not saved" tone="danger" />
      </Sheet>
    </StackPage>,
  );

  fireEvent.press(screen.getByText('Show'));

  expect(within(screen.getByLabelText('Rename')).getByText('Not saved')).toBeOnTheScreen();
  expect(screen.getAllByText('Not saved')).toHaveLength(1);
});

it('appears on the focused tab, not on the tab that mounted last', async () => {
  const Tabs = createBottomTabNavigator();
  const navigationRef = createNavigationContainerRef<ParamListBase>();
  renderComponent(
    <NavigationContainer ref={navigationRef}>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={() => <ToastButton message="Saved" />}
      >
        {['First', 'Second'].map((name) => (
          <Tabs.Screen key={name} name={name}>
            {() => <StackPage testID={name}>{null}</StackPage>}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>,
  );
  act(() => navigationRef.navigate('Second'));
  act(() => navigationRef.navigate('First'));
  await advanceTimers(500);

  fireEvent.press(screen.getByText('Show'));

  expect(within(screen.getByTestId('First')).getByText('Saved')).toBeOnTheScreen();
});
