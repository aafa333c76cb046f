import { createSocket, type Socket } from 'node:dgram';
import { once } from 'node:events';

import { LOOPBACK_HOST } from '../../../dev/config';
import { LinkModel, type LinkSettings, UNSHAPED_LINK } from './LinkModel';

export type Side = 0 | 1;

/** One ICE candidate's port, and the socket that represents it to the other side. */
interface Endpoint {
  port: number;
  side: Side;
  isRelay: boolean;
  socket: Socket;
  listening: Promise<unknown>;
}

/**
 * A UDP proxy on loopback between the two sides of a call. Each side learns only the proxy's
 * addresses, so ICE cannot bypass it.
 */
export class UdpShaper {
  link: LinkSettings = UNSHAPED_LINK;
  openPaths: ('direct' | 'relayed')[] = ['direct', 'relayed'];
  private readonly endpoints = new Map<number, Endpoint>();
  private readonly models = [new LinkModel(1), new LinkModel(2)];
  private isClosed = false;

  /** Returns the candidate that `receivingSide` may use, or null if it is not UDP on loopback. */
  async routeCandidate(receivingSide: Side, candidate: string): Promise<string | null> {
    const [foundation, component, transport, priority, address, port, ...attributes] =
      candidate.split(' ');
    if (this.isClosed || transport !== 'udp' || address !== LOOPBACK_HOST) return null;
    const endpoint = this.getEndpoint(Number(port), getOtherSide(receivingSide));
    endpoint.isRelay = attributes.includes('relay');
    await endpoint.listening;
    const proxyPort = endpoint.socket.address().port;
    return [foundation, component, transport, priority, address, proxyPort, ...attributes].join(
      ' ',
    );
  }

  close(): void {
    this.isClosed = true;
    this.endpoints.forEach(({ socket }) => socket.close());
  }

  private getEndpoint(port: number, side: Side): Endpoint {
    if (!this.endpoints.has(port)) {
      const socket = createSocket('udp4').bind(0, LOOPBACK_HOST);
      const endpoint = { port, side, isRelay: false, socket, listening: once(socket, 'listening') };
      socket.on('message', (packet, sender) => {
        if (sender.address !== LOOPBACK_HOST) return;
        this.forwardPacket(packet, this.getEndpoint(sender.port, getOtherSide(side)), endpoint);
      });
      this.endpoints.set(port, endpoint);
    }
    return this.endpoints.get(port);
  }

  private forwardPacket(packet: Buffer, source: Endpoint, destination: Endpoint): void {
    const path = source.isRelay || destination.isRelay ? 'relayed' : 'direct';
    if (!this.openPaths.includes(path)) return;
    const delayMs = this.models[source.side].getDelayMs(
      packet.length,
      performance.now(),
      this.link,
    );
    if (delayMs === null) return;
    setTimeout(() => {
      if (!this.isClosed) source.socket.send(packet, destination.port, LOOPBACK_HOST);
    }, delayMs);
  }
}

function getOtherSide(side: Side): Side {
  return side === 0 ? 1 : 0;
}
