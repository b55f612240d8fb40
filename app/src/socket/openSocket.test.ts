import {DeviceEventEmitter} from 'react-native';

/** Android's WebSocketModule knows a socket only once it has opened, and ignores any other. */
const mockOpenIds = new Set<number>();
const mockConnect = jest.fn();
jest.mock('react-native/Libraries/WebSocket/NativeWebSocketModule', () => ({
  __esModule: true,
  default: {
    connect: mockConnect,
    close: (_code: number, _reason: string, id: number) => mockOpenIds.delete(id),
    addListener() {},
    removeListeners() {},
  },
}));

function connect() {
  globalThis.WebSocket = require('react-native/Libraries/WebSocket/WebSocket').default;
  const socket = require('./openSocket').openSocket('wss://radio.example.com/socket', 'secret');
  const [, , options, id] = mockConnect.mock.lastCall;
  function finishHandshake() {
    mockOpenIds.add(id);
    DeviceEventEmitter.emit('websocketOpen', {id});
  }
  return {socket, options, finishHandshake, isOpen: () => mockOpenIds.has(id)};
}

test('a socket sends its token as a header, and stays open until it is closed', () => {
  const {socket, options, finishHandshake, isOpen} = connect();
  finishHandshake();
  expect([options, isOpen()]).toEqual([{headers: {Authorization: 'Bearer secret'}}, true]);
  socket.close();
  expect(isOpen()).toBe(false);
});

test('a socket closed during its handshake does not stay open after it', () => {
  const {socket, finishHandshake, isOpen} = connect();
  socket.close();
  finishHandshake();
  expect(isOpen()).toBe(false);
});
