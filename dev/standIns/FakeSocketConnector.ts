import type {
  Socket,
  SocketConnector,
  SocketListener,
} from '../../src/services/SocketConnector';

const NORMAL_CLOSE_CODE = 1000;

/** A test acts as the server by calling `listener`. */
export class FakeSocket implements Socket {
  readonly sentMessages: string[] = [];
  isClosed = false;

  constructor(
    readonly url: string,
    readonly listener: SocketListener,
  ) {}

  send(text: string): void {
    this.sentMessages.push(text);
  }

  close(code = NORMAL_CLOSE_CODE): void {
    this.isClosed = true;
    this.listener.onClose(code);
  }
}

export class FakeSocketConnector implements SocketConnector {
  /** Every socket that the app opened, oldest first. */
  readonly history: FakeSocket[] = [];

  open(url: string, listener: SocketListener): Socket {
    const socket = new FakeSocket(url, listener);
    this.history.push(socket);
    return socket;
  }

  getOpenSocket(): FakeSocket | undefined {
    return this.history.find(socket => !socket.isClosed);
  }
}
