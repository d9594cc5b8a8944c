import { useStore } from 'zustand';
import { isQueued } from '../../services/outbox/outbox';
import { findUploadChange } from '../../services/photos/photoCollection';
import { useAccount } from '../app/useAccount';

export type UploadState = 'pending' | 'rejected';

/** Undefined once the server has the photo. */
export function useUploadState(photoId: string): UploadState | undefined {
  return useStore(useAccount().outbox.store, ({ changes }) => {
    const change = findUploadChange(changes.filter(isQueued), photoId);
    return change && (change.rejection ? 'rejected' : 'pending');
  });
}
