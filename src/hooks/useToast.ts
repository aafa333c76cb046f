import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export type ToastTone = 'success' | 'error';
export type ShowToast = (message: string, tone?: ToastTone, id?: string) => void;

export interface ToastControls {
  showToast: ShowToast;
  /** Hides the current toast only if it was shown with `id`. */
  hideToast: (id: string) => void;
}

export const ToastContext = createContext<ToastControls | null>(null);

export function useToastControls(): ToastControls {
  return useRequiredContext(ToastContext, 'DesignSystemProvider');
}

/** An open sheet covers toasts, so a sheet shows its errors inline. */
export function useToast(): ShowToast {
  return useToastControls().showToast;
}
