import type { ScreenShareService } from '@/services/screenShare/ScreenShareService';

/** What the views can ask for. A `ScreenShareService` satisfies it. */
export type ScreenShareActions = Omit<ScreenShareService, 'store' | 'start' | 'stop'>;
