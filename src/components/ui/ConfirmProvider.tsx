import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface ConfirmOptions {
  /** A question that names the affected record. */
  title: string;
  message?: string;
  confirmLabel: string;
  /** Null omits the button, for a notice that needs no decision. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

interface ConfirmProviderProps {
  children: ReactNode;
}

export function ConfirmProvider({ children }: ConfirmProviderProps) {
  const { t } = useTranslation();
  const [options, setOptions] = useState<ConfirmOptions | null>(null);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(null);

  const requestConfirmation = useCallback<Confirm>(nextOptions => {
    // A new request cancels an unanswered one.
    resolveRef.current?.(false);
    setOptions(nextOptions);
    return new Promise(resolve => {
      resolveRef.current = resolve;
    });
  }, []);

  function handleAnswer(isConfirmed: boolean) {
    setOptions(null);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {options && (
        <Sheet
          isOpen
          title={options.title}
          onClose={() => handleAnswer(false)}
          footer={
            <ButtonRow>
              {options.cancelLabel !== null && (
                <Button
                  variant="secondary"
                  label={options.cancelLabel ?? t('actions.cancel')}
                  onPress={() => handleAnswer(false)}
                />
              )}
              <Button
                variant={options.isDestructive ? 'danger' : 'primary'}
                label={options.confirmLabel}
                onPress={() => handleAnswer(true)}
              />
            </ButtonRow>
          }
        >
          {options.message ? (
            <Text tone="secondary">{options.message}</Text>
          ) : null}
        </Sheet>
      )}
    </ConfirmContext>
  );
}

/** The returned function resolves to false when the user cancels or dismisses the sheet. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) {
    throw new Error('useConfirm must be called inside a UiProvider');
  }
  return confirm;
}
