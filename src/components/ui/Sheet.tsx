import { useContext, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { SheetHostContext } from './SheetHost';
import type { SheetContentProps } from './SheetPanel';

export interface SheetProps extends SheetContentProps {
  isOpen: boolean;
}

function SheetPortal(content: SheetContentProps) {
  const id = useId();
  const dispatch = useContext(SheetHostContext);
  if (!dispatch) {
    throw new Error('Sheet must be rendered inside a Screen or UiProvider');
  }

  useLayoutEffect(() => {
    dispatch({ type: 'show', id, content });
  }, [dispatch, id, content]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      dispatch({ type: 'close', id });
    };
  }, [dispatch, id]);

  return null;
}

/**
 * A bottom sheet. Its children mount on each opening, at the root of the enclosing
 * `Screen`, so they see only the contexts provided above that screen.
 */
export function Sheet({ isOpen, ...content }: SheetProps) {
  return isOpen ? <SheetPortal {...content} /> : null;
}
