import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export type ToastTone = 'success' | 'error';
export type ShowToast = (message: string, tone?: ToastTone) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** An open sheet covers toasts, so a sheet shows its errors inline. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'DesignSystemProvider');
}
