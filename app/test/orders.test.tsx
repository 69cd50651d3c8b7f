import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { FlatList, Text } from 'react-native';
import { Provider } from 'react-redux';
import { HEADERLESS, Stack } from '../src/routes/navigators';
import { OrderScreen } from '../src/screens/customer/order/OrderScreen';
import { OrdersScreen } from '../src/screens/customer/orders/OrdersScreen';
import { orderReceived } from '../src/store/endpoints/orders';
import { createStore } from '../src/store/store';
import { spoken } from './support/speech';

let mockSession;
jest.mock('../src/features/session/SessionProvider', () => ({
  useSession: () => mockSession,
  useDevice: () => mockSession.device,
}));

const at = '2047-03-05T12:00:00.000Z';
const stop = (label) => ({ label, lat: -34.9, lng: -56.2, note: null });
const reading = { id: 'reading', valueC: 3.2, at };
const order = {
  id: 'one',
  number: 'FL-10001',
  status: 'in_transit',
  vehicleType: 'small_van',
  pickup: stop('Cold store'),
  dropoff: stop('Market'),
  tempClass: 'chilled',
  weightKg: 500,
  pallets: 0,
  description: 'Cheese',
  distanceKm: 5,
  priceQuote: '25.00',
  priceLines: { base: '18.00', perKm: '1.40', distanceCharge: '7.00', frozenSurcharge: '0.00' },
  currency: 'USD',
  paymentMethod: 'cash',
  paymentStatus: 'unpaid',
  createdAt: at,
  scheduledAt: at,
  startedAt: at,
  events: [{ status: 'in_transit', at, note: null }],
  readings: [reading],
  lastReading: reading,
  driver: { name: 'Sample Driver', phone: '+59898111222', plate: 'STP 4821' },
  reference: null,
  rating: null,
  lastPing: null,
  route: null,
  leg: null,
};

const settle = (action) =>
  act(async () => {
    action?.();
    await jest.advanceTimersByTimeAsync(100);
  });

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

const NewTicket = ({ route: { params } }) => <Text>{`${params.orderId}: ${params.subject}`}</Text>;

async function open(name, http, device = {}) {
  mockSession = { http, device, store: createStore(http, {}), clock: { now: () => new Date() } };
  render(
    <Provider store={mockSession.store}>
      <NavigationContainer>
        <Stack.Navigator initialRouteName={name} screenOptions={HEADERLESS}>
          <Stack.Screen name="Orders" component={OrdersScreen} />
          <Stack.Screen name="Order" component={OrderScreen} initialParams={{ id: order.id }} />
          <Stack.Screen name="NewTicket" component={NewTicket} />
        </Stack.Navigator>
      </NavigationContainer>
    </Provider>,
  );
  await settle();
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse(at) }));

test('a pull refreshes the list, and a page asked for meanwhile still comes, on Retry if it fails', async () => {
  const page = (number, next) => ({ data: { items: [{ ...order, id: number, number }], next } });
  const firstPage = jest.fn().mockResolvedValue(page('FL-2', 'more'));
  const nextPage = jest.fn().mockResolvedValue(page('FL-1', null));
  await open('Orders', ({ url }) => (url.includes('cursor') ? nextPage() : firstPage()));

  let answer;
  firstPage.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  nextPage.mockResolvedValueOnce({ error: { message: 'Too slow' } });
  const list = screen.UNSAFE_getByType(FlatList);
  await settle(list.props.onRefresh);
  await settle(list.props.onEndReached);
  await settle(() => answer(page('FL-3', 'more')));
  await settle();
  await press('Retry');
  expect(list.props).toMatchObject({ refreshing: false, data: [{ id: 'FL-3' }, { id: 'FL-1' }] });
});

test('a list and an order that are opened again show their saved copy, and then the server’s', async () => {
  let latest = order;
  await open('Orders', async ({ url }) => ({
    data: url.endsWith(order.id) ? latest : { items: url.includes('current') ? [latest] : [], next: null },
  }));
  await press(/^FL-10001/);
  await press('Back');
  fireEvent.press(screen.getByRole('tab', { name: 'Past' }));
  await settle();

  latest = { ...order, number: 'FL-20002', driver: { ...order.driver, name: 'Second Driver' } };
  fireEvent.press(screen.getByRole('tab', { name: 'Current' }));
  screen.getByText(/^FL-10001/);
  await settle();
  fireEvent.press(screen.getByRole('button', { name: /^FL-20002/ }));
  screen.getByText('Sample Driver');
  await settle();
  screen.getByText('Second Driver');
});

test('a new status is spoken, and Cancel then goes to support with the order', async () => {
  await open('Order', async () => ({ data: { ...order, status: 'assigned' } }));
  await press('Cancel order');
  screen.getByText('Cancel this order?');

  await settle(() => mockSession.store.dispatch(orderReceived({ ...order, status: 'at_pickup' })));
  expect(spoken()).toContain('Order FL-10001: At pickup');
  await act(() => jest.advanceTimersByTimeAsync(500));
  await press('Write to support');
  screen.getByText('one: Please cancel order FL-10001');
});

test('a phone that can’t call or make the PDF says so', async () => {
  const fail = () => Promise.reject(new Error('Not on this phone'));
  await open('Order', async () => ({ data: order }), { links: { open: fail }, sharing: { sharePdf: fail } });
  await press('Call driver');
  screen.getByText(/The driver’s number is \+598 98 111 222/);
  await press(/Share record/);
  screen.getByText('This phone couldn’t make the PDF. Try again.');
});
