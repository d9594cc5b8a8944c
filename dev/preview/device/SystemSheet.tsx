import type { ReactNode } from 'react';
import './systemSheet.css';

interface SystemSheetProps {
  title: string;
  children: ReactNode;
  onDone(): void;
  onCancel(): void;
}

function showDialog(dialog: HTMLDialogElement | null) {
  dialog?.showModal();
}

/** The preview's version of a dialog that a phone's operating system draws. */
export function SystemSheet({
  title,
  children,
  onDone,
  onCancel,
}: SystemSheetProps) {
  return (
    <dialog
      ref={showDialog}
      className="system-sheet"
      aria-label={title}
      onCancel={onCancel}
    >
      <form
        onSubmit={event => {
          event.preventDefault();
          onDone();
        }}
      >
        <header>
          <button type="button" onClick={onCancel}>
            Cancel
          </button>
          <h2>{title}</h2>
          <button type="submit">Done</button>
        </header>
        {children}
      </form>
    </dialog>
  );
}
