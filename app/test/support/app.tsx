import { passSeconds, system } from './system';
import { createMemoryServer } from '@frostlane/stand-ins/memory-server';
import { ScriptedSocket } from '@frostlane/stand-ins/scripted-socket';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { io } from 'socket.io-client';
import { partiesOn } from '../../../dev/stand-ins/test/parties';
import { App } from '../../src/App';
import { phoneDevice } from '../../src/device';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

/** The in-memory server, its people, every request so far, and the socket of the app's latest session. */
export const world = {};

beforeEach(() => {
  const server = createMemoryServer();
  Object.assign(world, partiesOn(server), { server, requests: [] });
  io.mockImplementation(() => (world.socket = new ScriptedSocket()));
  axios.defaults.adapter = async ({ method, url, data, headers }) => {
    const request = { method: method.toUpperCase(), url, body: data && JSON.parse(data) };
    world.requests.push(request);
    return { headers: {}, ...server.answer(request, headers.Authorization?.replace('Bearer ', '')) };
  };
});

/** Does something, and lets the app answer it. */
export async function settle(action = () => undefined) {
  await act(async () => action());
  for (let round = 0; round < 3; round++) await act(() => jest.advanceTimersByTimeAsync(250));
}

export const wait = (seconds) => act(() => passSeconds(seconds));

/** The whole app on the release's adapters, signed in if a user is given. */
export async function openApp(user, extras = {}) {
  system.token = user?.token ?? null;
  render(<App device={Object.assign(phoneDevice({ apiUrl: 'https://api.frostlane.test' }), extras)} />);
  await settle();
}

export const tap = (text) =>
  settle(() => fireEvent.press(screen.queryAllByLabelText(text).at(-1) ?? screen.getAllByText(text).at(-1)));
export const enter = (label, text) => settle(() => fireEvent.changeText(screen.getByLabelText(label), text));
export const play = (name, message) => settle(() => world.socket.play(name, message));
export const sees = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
export const seesNo = (text) => expect(screen.queryByText(text)).toBeNull();

export const notification = (fields) => ({
  id: fields.title,
  kind: 'status',
  body: 'To Mercado Modelo.',
  orderId: null,
  ticketId: null,
  read: false,
  at: new Date().toISOString(),
  ...fields,
});
