import { type CallMode, callModeSchema } from '@/models/call';
import type { CallSignal } from '@/models/callSignal';

type ModeSignal = Extract<CallSignal, { type: 'mode' }>;

interface ModeNegotiatorOptions {
  getMode: () => CallMode;
  applyMode: (mode: CallMode) => void;
  sendSignal: (signal: ModeSignal) => void;
}

function needsLessBandwidth(mode: CallMode, otherMode: CallMode): boolean {
  return callModeSchema.options.indexOf(mode) < callModeSchema.options.indexOf(otherMode);
}

/** Keeps both sides of a call in one mode. Each switch has a revision, and the higher one wins. */
export class ModeNegotiator {
  private revision = 0;

  constructor(private readonly options: ModeNegotiatorOptions) {}

  switchMode(mode: CallMode): void {
    if (mode === this.options.getMode()) return;
    this.revision += 1;
    this.options.applyMode(mode);
    this.sendMode();
  }

  /** Sends nothing while the call has the mode of its invite. */
  sendMode(): void {
    const { getMode, sendSignal } = this.options;
    if (this.revision > 0) sendSignal({ type: 'mode', mode: getMode(), revision: this.revision });
  }

  /** When both sides switch at once, the mode that needs less bandwidth wins on both. */
  receiveSignal({ mode, revision }: ModeSignal): void {
    if (revision < this.revision) return;
    if (revision === this.revision && !needsLessBandwidth(mode, this.options.getMode())) return;
    this.revision = revision;
    this.options.applyMode(mode);
  }
}
