import type { ReactNode } from 'react';
import { ConfirmProvider } from './ConfirmProvider';
import { SheetHost } from './SheetHost';
import { ToastProvider } from './ToastProvider';

interface UiProviderProps {
  children: ReactNode;
}

/**
 * The outer host shows confirmations. The inner one shows sheets rendered outside any
 * `Screen`, and is nested so that their content can call `useConfirm`.
 */
export function UiProvider({ children }: UiProviderProps) {
  return (
    <ToastProvider>
      <SheetHost>
        <ConfirmProvider>
          <SheetHost>{children}</SheetHost>
        </ConfirmProvider>
      </SheetHost>
    </ToastProvider>
  );
}
