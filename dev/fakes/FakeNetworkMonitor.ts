import { Emitter } from '@/models/Emitter';
import type { ConnectionType, NetworkMonitor } from '@/platform/NetworkMonitor';

export class FakeNetworkMonitor extends Emitter<ConnectionType> implements NetworkMonitor {
  private connectionType: ConnectionType = 'wifi';

  getConnectionType(): ConnectionType {
    return this.connectionType;
  }

  setConnectionType(connectionType: ConnectionType): void {
    if (connectionType === this.connectionType) return;
    this.connectionType = connectionType;
    this.emit(connectionType);
  }
}
