export interface SocketListener {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection fails to open, and after `close`. */
  onClose(code: number | undefined): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface SocketConnector {
  open(url: string, listener: SocketListener): Socket;
}

export const webSocketConnector: SocketConnector = {
  open(url, listener) {
    const socket = new WebSocket(url);
    socket.onopen = () => listener.onOpen();
    socket.onmessage = ({data}) => listener.onMessage(String(data));
    socket.onclose = ({code}) => listener.onClose(code);
    return socket;
  },
};
