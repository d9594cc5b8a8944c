import {
  createContext,
  useReducer,
  type Dispatch,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackGestureLock } from './BackGestureProvider';
import { SheetPanel, type SheetContentProps } from './SheetPanel';
import { reduceSheetStack, type SheetStackAction } from './sheetStack';

export const SheetHostContext = createContext<Dispatch<
  SheetStackAction<SheetContentProps>
> | null>(null);

interface SheetHostProps {
  children: ReactNode;
}

/**
 * Renders the sheets of its descendants above them. Sheets are plain views because iOS
 * cannot present a picker, a share sheet or a second modal while a native modal is closing.
 */
export function SheetHost({ children }: SheetHostProps) {
  const [sheets, dispatch] = useReducer(
    reduceSheetStack<SheetContentProps>,
    [],
  );
  const activeSheet = sheets.filter(sheet => sheet.isOpen).pop();
  // A back swipe would remove the screen together with the unsaved input of its sheet.
  useBackGestureLock(activeSheet !== undefined);

  return (
    <SheetHostContext value={dispatch}>
      <View style={styles.fill}>
        <View
          collapsable={false}
          aria-hidden={activeSheet !== undefined}
          style={styles.fill}
        >
          {children}
        </View>
        {sheets.map(sheet => (
          <SheetPanel
            key={sheet.id}
            {...sheet.content}
            isOpen={sheet.isOpen}
            isActive={sheet === activeSheet}
            onExited={() => dispatch({ type: 'remove', id: sheet.id })}
          />
        ))}
      </View>
    </SheetHostContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
